import {useState} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useSnackbar} from '../../components/useSnackbar';
import {useRuntime} from '../../services/hooks';
import {ALARM_FAILURE_TEXTS} from '../../services/profiles/reportAlarmStatus';
import {syncAutomation} from '../../services/profiles/syncAutomation';
import {useHasAlarmFailed} from './useHasAlarmFailed';

export function AlarmFailureNotice() {
  const runtime = useRuntime();
  const showSnackbar = useSnackbar();
  const hasAlarmFailed = useHasAlarmFailed();
  const [isRetrying, setIsRetrying] = useState(false);
  if (!hasAlarmFailed) {
    return null;
  }

  async function retryAlarm() {
    setIsRetrying(true);
    // `alarmStore` holds the result, also when the sync rejects.
    await syncAutomation(runtime).catch(() => {});
    setIsRetrying(false);
    showSnackbar({
      text:
        runtime.alarmStore.getState().status === 'failed'
          ? "Still couldn't set the alarm. Try restarting your phone."
          : 'Automatic switching is back on',
    });
  }

  return (
    <Notice {...ALARM_FAILURE_TEXTS}>
      <Button title="Try again" isCompact isLoading={isRetrying} onPress={retryAlarm} />
    </Notice>
  );
}
