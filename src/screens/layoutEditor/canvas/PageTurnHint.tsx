import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../domain/icon';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import {RADIUS} from '../../../theme/dimensions';

const HINT_HEIGHT = 56;

/** Shows where a dragged tile turns the page. */
export function PageTurnHint({side, icon}: {side: 'left' | 'right'; icon: IconName}) {
  const {palette} = usePanelStyle();

  return (
    <View style={[styles.hint, styles[side], {backgroundColor: palette.sheet}]}>
      <Icon name={icon} size={16} color={palette.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: '50%',
    width: 22,
    height: HINT_HEIGHT,
    marginTop: -HINT_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  left: {left: 3},
  right: {right: 3},
});
