import type {AppNotification} from '../../device/Notifications';
import type {Unsubscribe} from '../../device/Observable';
import {createTaskQueue} from '../../store/createTaskQueue';
import {subscribeToSelection} from '../../store/subscribeToSelection';
import {combineUnsubscribes} from '../combineUnsubscribes';
import {ignoreFailure} from '../ignoreFailure';
import type {Runtime} from '../runtime';
import {discardInterruptedRecording, reportOutcome} from './recordingResults';

const ONGOING_NOTIFICATION: AppNotification = {
  id: 'recorder-service',
  title: 'Recording the screen',
  body: 'Stop to save it to your videos.',
  tap: {type: 'openPanel'},
  actions: [{id: 'stop-recording', label: 'Stop'}],
};

function syncOngoingNotification({device: {notifications}, deviceStore}: Runtime): Unsubscribe {
  // `show` takes longer than `cancel`. If it finished last, the notification could not be dismissed.
  const enqueue = createTaskQueue();
  const enqueueCall = (call: () => Promise<void>) => ignoreFailure(enqueue(call));

  return subscribeToSelection(
    deviceStore,
    ({recorder, permissions}) => ({
      isIdle: recorder?.phase === 'idle',
      chronometerEpochMs: recorder?.startedAtEpochMs ?? undefined,
      // A notification posted before the grant is dropped, so a new grant posts it again.
      isGranted: permissions?.notifications,
    }),
    ({isIdle, chronometerEpochMs}) => {
      if (isIdle) {
        enqueueCall(() => notifications.cancel(ONGOING_NOTIFICATION.id));
      } else if (chronometerEpochMs !== undefined) {
        enqueueCall(() => notifications.show({...ONGOING_NOTIFICATION, chronometerEpochMs}));
      }
    },
  );
}

/** Shows each recording's countdown, its ongoing notification and its result. */
export function startRecorderSync(runtime: Runtime): Unsubscribe {
  const {device, deviceStore} = runtime;
  ignoreFailure(discardInterruptedRecording(runtime));
  return combineUnsubscribes([
    syncOngoingNotification(runtime),
    subscribeToSelection(
      deviceStore,
      ({recorder}) => recorder?.phase === 'countdown',
      isCountingDown => {
        // The panel's window was removed for the consent prompt.
        if (isCountingDown) {
          ignoreFailure(device.overlay.openPanel());
        }
      },
    ),
    device.recorder.subscribeToOutcomes(outcome => ignoreFailure(reportOutcome(runtime, outcome))),
    device.notifications.subscribe(actionId => {
      if (actionId === 'stop-recording') {
        ignoreFailure(device.recorder.stop());
      }
    }),
  ]);
}
