import isEqual from 'fast-deep-equal';
import type {ClockState} from '../../device/Clock';
import type {Unsubscribe} from '../../device/Observable';
import type {Automation} from '../../domain/automation';
import {MINUTE_MS} from '../../domain/localTime';
import {findProfile} from '../../domain/profile';
import {alignWithClock, type DueWork, findDueWork} from '../../domain/profiles/automationRules';
import {getProfileValues} from '../../domain/profiles/settingValues';
import {listRunningSchedules} from '../../domain/schedule';
import type {UserData} from '../../domain/userData';
import {type DeviceSnapshot, isAppShowing, isPanelShowing} from '../../store/deviceStore';
import {subscribeToSelection} from '../../store/subscribeToSelection';
import {combineUnsubscribes} from '../combineUnsubscribes';
import {ignoreFailure} from '../ignoreFailure';
import type {Runtime} from '../runtime';
import {runExclusive} from './runExclusive';
import {setNextAlarm} from './setNextAlarm';
import {
  commitReport,
  notifyOfFailures,
  type SwitchRequest,
  updateAutomation,
  writeSettings,
} from './switchSettings';

const RETRY_DELAY_MS = MINUTE_MS;

/** Work that reached the phone but not storage. It still reads as due, and must not repeat. */
const unsavedWork = new WeakMap<Runtime, DueWork>();

function hasAutomation({schedules, automation}: UserData): boolean {
  return automation.timedRestore !== null || schedules.some(({enabled}) => enabled);
}

async function switchUnattended(
  runtime: Runtime,
  request: SwitchRequest,
  changes: Partial<Automation>,
): Promise<void> {
  const report = await writeSettings(runtime, request);
  try {
    commitReport(runtime, report, changes);
  } finally {
    await notifyOfFailures(runtime, report).catch(() => {});
  }
}

/** Work counts as handled only after its writes, so a kill in between leaves it due. */
async function runDueWork(runtime: Runtime, {restore, occurrence}: DueWork, clock: ClockState) {
  if (restore) {
    const {values, profileId} = restore;
    await switchUnattended(runtime, {trigger: 'restore', values, profileId}, {timedRestore: null});
  }
  const profile = findProfile(runtime.dataStore.getState().profiles, occurrence?.profileId ?? null);
  if (occurrence && profile) {
    await switchUnattended(
      runtime,
      {trigger: 'schedule', values: getProfileValues(profile), profileId: profile.id},
      {
        lastHandledAt: clock.localDateTime,
        lastOccurrence: {startsAt: occurrence.startsAt, timeZone: clock.timeZone},
        timedRestore: null,
      },
    );
  }
}

async function catchUp(runtime: Runtime, clock: ClockState): Promise<void> {
  const data = runtime.dataStore.getState();
  const automation = alignWithClock(data.automation, clock);
  if (!isEqual(automation, data.automation)) {
    updateAutomation(runtime, automation);
  }
  const work = findDueWork(listRunningSchedules(data), automation, clock);
  if ((!work.restore && !work.occurrence) || isEqual(work, unsavedWork.get(runtime))) {
    return;
  }
  // If the process dies during the writes, this alarm starts a new one that finishes them.
  await setNextAlarm(runtime, clock, clock.epochMs + RETRY_DELAY_MS);
  try {
    await runDueWork(runtime, work, clock);
  } catch (error) {
    unsavedWork.set(runtime, work);
    throw error;
  }
}

/** Applies whatever is due and sets the alarm. It is idempotent, so every trigger can call it. */
export function syncAutomation(runtime: Runtime): Promise<void> {
  return runExclusive(runtime, async () => {
    const clock = await runtime.device.clock.getState();
    try {
      if (hasAutomation(runtime.dataStore.getState())) {
        await catchUp(runtime, clock);
      }
    } finally {
      await setNextAlarm(runtime, clock);
    }
  });
}

/** Null while no window shows: the headless task acts then, under the hold that its writes need. */
function selectVisibleTriggers(snapshot: DeviceSnapshot) {
  const isShowing = isAppShowing(snapshot) || isPanelShowing(snapshot);
  return isShowing ? [snapshot.clock?.localDateTime, snapshot.permissions?.exactAlarms] : null;
}

/** Syncs at launch, after each edit, and each minute while a window shows, as an alarm can be late. */
export function startAutomationSync(runtime: Runtime): Unsubscribe {
  const {dataStore, deviceStore} = runtime;
  return combineUnsubscribes([
    subscribeToSelection(
      dataStore,
      ({schedules, profiles, automation}) => [schedules, profiles, automation.timedRestore],
      () => ignoreFailure(syncAutomation(runtime)),
    ),
    subscribeToSelection(deviceStore, selectVisibleTriggers, triggers => {
      if (triggers && hasAutomation(dataStore.getState())) {
        ignoreFailure(syncAutomation(runtime));
      }
    }),
  ]);
}
