import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../domain/icon';
import {MIN_TOUCH_SIZE} from '../../theme/dimensions';
import {usePanelStyle} from '../PanelStyleContext';
import {PanelPressable} from './PanelPressable';

interface PanelIconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function PanelIconButton({icon, label, onPress}: PanelIconButtonProps) {
  const {palette} = usePanelStyle();
  return (
    <PanelPressable label={label} onPress={onPress} pressedScale={0.85} style={styles.button}>
      <Icon name={icon} size={19} color={palette.text} />
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
