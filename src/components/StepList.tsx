import {Row} from './Row';
import {RowGroup} from './RowGroup';
import {StepNumber} from './StepNumber';

export function StepList({steps}: {steps: readonly string[]}) {
  return (
    <RowGroup>
      {steps.map((step, index) => (
        <Row key={step} title={step} leading={<StepNumber value={index + 1} />} />
      ))}
    </RowGroup>
  );
}
