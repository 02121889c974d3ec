import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {usePanelService} from '../home/usePanelService';

export function PanelOffNotice() {
  const {status, turnOn} = usePanelService();

  if (status === 'running' || status === 'checking') {
    return null;
  }
  return (
    <RowGroup>
      <Row
        title={status === 'off' ? 'The panel is off' : "The panel isn't running"}
        subtitle="Turn it on to try the handle"
        trailing={<Button title="Turn on" variant="filled" isCompact onPress={turnOn} />}
      />
    </RowGroup>
  );
}
