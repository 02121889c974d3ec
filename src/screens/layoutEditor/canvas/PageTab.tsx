import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {PressTarget} from '../../../components/PressTarget';
import type {IconName} from '../../../domain/icon';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import {MIN_TOUCH_SIZE, RADIUS} from '../../../theme/dimensions';

export const PAGE_TAB_WIDTH = 22;
const TAB_HEIGHT = 56;

interface PageTabProps {
  side: 'left' | 'right';
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Turns the page on a tap, and shows where a dragged tile turns it. */
export function PageTab({side, icon, label, onPress}: PageTabProps) {
  const {palette} = usePanelStyle();

  return (
    <PressTarget label={label} onPress={onPress} style={[styles.target, styles[side]]}>
      <View style={[styles.tab, {backgroundColor: palette.sheet}]}>
        <Icon name={icon} size={16} color={palette.text} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: {position: 'absolute', top: '50%', width: MIN_TOUCH_SIZE, marginTop: -TAB_HEIGHT / 2},
  left: {left: 3, alignItems: 'flex-start'},
  right: {right: 3, alignItems: 'flex-end'},
  tab: {
    width: PAGE_TAB_WIDTH,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
