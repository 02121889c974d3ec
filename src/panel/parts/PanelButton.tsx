import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/dimensions';
import {usePanelStyle} from '../PanelStyleContext';
import {PanelPressable} from './PanelPressable';
import {PanelText} from './PanelText';
import {getControlStyle} from './surfaceStyles';

interface PanelButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function PanelButton({label, isPrimary = false, onPress}: PanelButtonProps) {
  const style = usePanelStyle();
  return (
    <PanelPressable
      label={label}
      onPress={onPress}
      style={[styles.button, getControlStyle(style, isPrimary)]}
    >
      <PanelText variant="title" color={isPrimary ? style.palette.onAccent : undefined}>
        {label}
      </PanelText>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
