import {useColors} from '../theme/ColorsContext';
import {PressTarget} from './PressTarget';
import {getRowLabel, RowContent, type RowContentProps} from './RowContent';
import {SwitchTrack} from './SwitchTrack';
import {useHaptics} from './useHaptics';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({isOn, onChange, ...contentProps}: SwitchRowProps) {
  const colors = useColors();
  const performHaptic = useHaptics();

  function toggle() {
    performHaptic('toggle');
    onChange(!isOn);
  }

  return (
    <PressTarget
      role="switch"
      label={getRowLabel(contentProps)}
      aria-checked={isOn}
      rippleColor={colors.fillStrong}
      disabled={contentProps.isDisabled}
      onPress={toggle}
    >
      <RowContent {...contentProps}>
        <SwitchTrack isOn={isOn} />
      </RowContent>
    </PressTarget>
  );
}
