import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useHaptics} from '../../../components/useHaptics';
import type {IconName} from '../../../domain/icon';
import {MIN_TOUCH_SIZE} from '../../../theme/dimensions';
import {usePanelStyle} from '../../PanelStyleContext';
import {PanelPressable} from '../../parts/PanelPressable';
import {PanelText} from '../../parts/PanelText';
import {getControlStyle} from '../../parts/surfaceStyles';

const UNSUPPORTED_TEXT = 'Not supported';
const MAX_RADIUS = 16;

export interface Option {
  text: string;
  /** What TalkBack reads in place of `text`. */
  label?: string;
  icon?: IconName;
  isUnsupported?: boolean;
}

interface OptionButtonProps {
  option: Option;
  isSelected: boolean;
  onPress(): void;
}

export function OptionButton({option, isSelected, onPress}: OptionButtonProps) {
  const style = usePanelStyle();
  const performHaptic = useHaptics();
  const {text, label = text, icon, isUnsupported = false} = option;
  const {palette, controlRadius} = style;
  const unselectedColor = isUnsupported ? palette.secondaryText : palette.text;
  const color = isSelected ? palette.onAccent : unselectedColor;

  function select() {
    performHaptic('tick');
    onPress();
  }

  return (
    <PanelPressable
      role="radio"
      label={isUnsupported ? `${label}, ${UNSUPPORTED_TEXT}` : label}
      aria-checked={isSelected}
      disabled={isUnsupported}
      onPress={select}
      style={[
        styles.button,
        icon && styles.tall,
        getControlStyle(style, isSelected),
        {borderRadius: Math.min(controlRadius, MAX_RADIUS)},
      ]}
    >
      {icon && !isUnsupported && <Icon name={icon} size={18} color={color} />}
      <PanelText variant={icon ? 'label' : 'title'} color={color} isTabular>
        {text}
      </PanelText>
      {isUnsupported && (
        <PanelText variant="caption" color={color} numberOfLines={2} style={styles.caption}>
          {UNSUPPORTED_TEXT}
        </PanelText>
      )}
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: 4,
  },
  tall: {minHeight: 58},
  caption: {textAlign: 'center', fontWeight: '400', letterSpacing: -0.1},
});
