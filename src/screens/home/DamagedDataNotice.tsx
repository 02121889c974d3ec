import {useState} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {describeRecords} from '../../domain/describeRecords';
import {useRuntime} from '../../services/hooks';

export function DamagedDataNotice() {
  const {quarantinedKeys, acknowledgeQuarantine} = useRuntime();
  const [isDismissed, setIsDismissed] = useState(false);

  function dismiss() {
    acknowledgeQuarantine();
    setIsDismissed(true);
  }

  if (isDismissed || quarantinedKeys.length === 0) {
    return null;
  }
  return (
    <Notice
      title="Some saved data was set aside"
      message={`Sidelight couldn't read ${describeRecords(quarantinedKeys)}. Everything else is intact.`}
    >
      <Button title="Got it" isCompact onPress={dismiss} />
    </Notice>
  );
}
