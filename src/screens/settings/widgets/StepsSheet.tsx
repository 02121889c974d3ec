import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {StepList} from '../../../components/StepList';

interface StepsSheetProps {
  title: string;
  steps: readonly string[];
  onClose(): void;
}

/** Explains how to add a widget or the tile by hand, on a phone that cannot offer it. */
export function StepsSheet({title, steps, onClose}: StepsSheetProps) {
  return (
    <Sheet
      title={title}
      footer={<Button title="Got it" variant="filled" onPress={onClose} />}
      onClose={onClose}
    >
      <StepList steps={steps} />
    </Sheet>
  );
}
