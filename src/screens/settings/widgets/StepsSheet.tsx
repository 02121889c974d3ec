import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {StepNumber} from '../../../components/StepNumber';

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
      <RowGroup>
        {steps.map((step, index) => (
          <Row key={step} title={step} leading={<StepNumber value={index + 1} />} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
