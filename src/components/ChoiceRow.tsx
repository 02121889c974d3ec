import {useColors} from '../theme/ColorsContext';
import {CheckMark} from './CheckMark';
import {Icon} from './Icon';
import {PressTarget} from './PressTarget';
import {getRowLabel, RowContent, type RowContentProps} from './RowContent';

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  /** Shows and announces a checkbox instead of a radio button. */
  isMultiSelect?: boolean;
  onPress(): void;
}

export function ChoiceRow({
  isSelected,
  isMultiSelect = false,
  onPress,
  ...contentProps
}: ChoiceRowProps) {
  const colors = useColors();

  return (
    <PressTarget
      role={isMultiSelect ? 'checkbox' : 'radio'}
      label={getRowLabel(contentProps)}
      aria-checked={isSelected}
      rippleColor={colors.fillStrong}
      disabled={contentProps.isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...contentProps}>
        {isMultiSelect ? <CheckMark isChecked={isSelected} /> : isSelected && <Icon name="check" />}
      </RowContent>
    </PressTarget>
  );
}
