import {ignoreFailure} from '../ignoreFailure';
import type {Runtime} from '../runtime';
import type {AlarmStatus} from './alarmStore';

export const ALARM_FAILURE_TEXTS = {
  title: 'Automatic switching is paused',
  message: "Android didn't accept the alarm for the next switch.",
};

/** Publishes `status`, and shows a notification from a failure until its recovery. Never rejects. */
export async function reportAlarmStatus(
  {alarmStore, device}: Runtime,
  status: AlarmStatus,
): Promise<void> {
  if (status === alarmStore.getState().status) {
    return;
  }
  alarmStore.setState({status});
  if (status !== 'failed') {
    // The first success of a process cancels too, since the notification outlives a process.
    ignoreFailure(device.notifications.cancel('profile-alarm'));
    return;
  }
  await device.notifications
    .show({
      id: 'profile-alarm',
      title: ALARM_FAILURE_TEXTS.title,
      body: `${ALARM_FAILURE_TEXTS.message} Tap to try again.`,
      tap: {type: 'openApp', target: 'profiles'},
    })
    .catch(() => {});
}
