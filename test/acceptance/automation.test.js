import {applyProfile} from '../../src/services/profiles/applyProfile';
import {getAutomationAfterEdit} from '../../src/services/profiles/editProfiles';
import {createProfile, createSchedule, getPhoneSettings} from '../support/profileData';
import {runAndSettle, startPhone} from '../support/startPhone';

// Each of these writes the ring mode exactly once whenever it is applied, and nothing else.
const PROFILES = [
  createProfile({id: 'ring', name: 'Ring', ringMode: 'ring'}),
  createProfile({id: 'vibrate', name: 'Vibrate', ringMode: 'vibrate'}),
];
const EVENING = [createSchedule('ring', '18:00'), createSchedule('vibrate', '22:00')];

/** A live list of the ring mode writes, such as `vibrate 12T22:00`. */
function recordApplies(phone) {
  const applies = [];
  phone.subscribe(() => {
    const time = phone.clock.getState().localDateTime.slice(8);
    const newCalls = phone.getCalls('audio', 'setRingMode').slice(applies.length);
    applies.push(...newCalls.map(({args}) => `${args[0]} ${time}`));
  });
  return applies;
}

/** The app is closed and the panel is off. By default it is Tuesday 12 January, 9:41, in Berlin. */
async function startInBackground(schedules, startsAt = '2027-01-12T09:41') {
  const session = await startPhone({
    data: {schedules, profiles: PROFILES},
    async setUp(phone) {
      phone.permissions.grantAll();
      phone.screen.pressHome();
      await phone.clock.setLocalDateTime(startsAt);
    },
  });
  return Object.assign(session, {applies: recordApplies(session.phone)});
}

describe('a schedule', () => {
  test('fires at its time on each day, and never for a time that had passed', async () => {
    const {phone, applies} = await startInBackground(EVENING);

    await phone.clock.advanceTo('2027-01-13T19:00');

    expect(applies).toEqual(['ring 12T18:00', 'vibrate 12T22:00', 'ring 13T18:00']);
  });

  test('fires once in a cold process, where the launch and the task both catch up', async () => {
    const {phone, applies} = await startInBackground(EVENING);
    phone.killProcess();

    await phone.clock.advanceTo('2027-01-12T18:30');
    await runAndSettle();

    expect(applies).toEqual(['ring 12T18:00']);
  });

  test('loses a tie to the later-created one', async () => {
    const {phone, applies} = await startInBackground([
      ...EVENING,
      createSchedule('vibrate', '18:00'),
    ]);

    await phone.clock.advanceTo('2027-01-12T18:30');

    expect(applies).toEqual(['vibrate 12T18:00']);
  });

  test.each([
    ['is turned off', createSchedule('ring', '18:00', {enabled: false})],
    ['has lost its profile', createSchedule('unreadable', '18:00')],
  ])('that %s sets no alarm', async (_description, schedule) => {
    const {phone} = await startInBackground([schedule]);

    expect(phone.scheduler.getAlarm()).toBeNull();
  });

  test('that partly fails leaves a notification which names the setting', async () => {
    const {phone} = await startInBackground([createSchedule('work', '22:00')]);
    phone.audio.setIgnoringWrites(true);

    await phone.clock.advanceTo('2027-01-12T22:00');

    expect(phone.notifications.findById('profile-result')).toMatchObject({
      title: 'Work was partly applied',
      body: "Not changed: Ring mode. Your phone didn't accept the change.",
    });
  });

  test('that succeeds removes the notification of an earlier failure', async () => {
    const {phone} = await startInBackground([createSchedule('work', '22:00')]);
    phone.audio.setIgnoringWrites(true);
    await phone.clock.advanceTo('2027-01-12T22:00');
    phone.audio.setIgnoringWrites(false);

    await phone.clock.advanceDays(1);

    expect(phone.notifications.findById('profile-result')).toBeNull();
  });
});

describe('catching up', () => {
  test('after a reboot applies only the latest missed occurrence, once', async () => {
    const {phone, applies} = await startInBackground(EVENING);

    await phone.reboot({offMinutes: 13 * 60});
    await phone.reboot();

    expect(applies).toEqual(['vibrate 12T22:41']);
  });

  test('after a late alarm applies only the latest missed occurrence', async () => {
    const {phone, applies} = await startInBackground(EVENING);
    phone.scheduler.setDelayMinutes(5 * 60);

    await phone.clock.advanceTo('2027-01-12T23:30');

    expect(applies).toEqual(['vibrate 12T23:00']);
  });

  test('does not override a manual apply that came before the late alarm', async () => {
    const {phone, runtime, applies} = await startInBackground(EVENING);
    phone.scheduler.setDelayMinutes(30);
    await phone.clock.advanceTo('2027-01-12T18:10');
    await applyProfile(runtime, 'vibrate');

    await phone.clock.advanceTo('2027-01-12T21:00');

    expect(applies).toEqual(['vibrate 12T18:10']);
  });

  test('happens at launch after a force-stop has removed the alarm', async () => {
    const {phone, applies} = await startInBackground(EVENING);
    phone.killProcess();
    phone.scheduler.clearAlarm();
    await phone.clock.advanceTo('2027-01-12T19:00');

    await startPhone({phone});

    expect(applies).toEqual(['ring 12T19:00']);
    expect(phone.scheduler.getAlarm().scheduleAt).toBe('2027-01-12T22:00');
  });

  test('finishes an apply whose process was killed during the writes', async () => {
    const {phone} = await startInBackground([createSchedule('night', '22:00')]);
    const releaseWrite = phone.faults.hold('dnd', 'setEnabled');
    await runAndSettle(() => phone.clock.advanceTo('2027-01-12T22:00'));
    phone.killProcess();
    releaseWrite();

    await phone.clock.advanceMinutes(1);

    expect(getPhoneSettings(phone)).toMatchObject({isDndOn: true, brightness: 2});
  });

  test('does not repeat an occurrence that storage could not record', async () => {
    const {phone, applies} = await startInBackground(EVENING);
    phone.keyValueStore.throwAfterWrites(0);
    await phone.clock.advanceTo('2027-01-12T18:30');

    await runAndSettle(() => phone.screen.openOwnApp());
    await phone.clock.advanceTo('2027-01-12T22:30');

    expect(applies.map(entry => entry.split(' ')[0])).toEqual(['ring', 'vibrate']);
  });

  test('skips the past occurrences of schedules that replace the stored ones', async () => {
    const {phone, runtime, applies} = await startInBackground(EVENING);
    await phone.clock.advanceTo('2027-01-12T12:00');
    await runAndSettle(() => phone.screen.openOwnApp());

    const schedules = [createSchedule('vibrate', '11:00')];
    await runAndSettle(() =>
      runtime.dataStore.commit({schedules, automation: getAutomationAfterEdit(runtime)}),
    );
    await phone.clock.advanceTo('2027-01-13T12:00');

    expect(applies).toEqual(['vibrate 13T11:00']);
  });
});

test('a manual apply holds until the next scheduled time', async () => {
  const {phone, runtime, applies} = await startInBackground(EVENING);
  await applyProfile(runtime, 'vibrate');

  await phone.reboot({offMinutes: 60});
  await phone.clock.advanceTo('2027-01-12T18:00');

  expect(applies).toEqual(['vibrate 12T09:41', 'ring 12T18:00']);
});

test('a new exact-alarm grant sets the alarm that the revocation removed', async () => {
  const {phone} = await startInBackground(EVENING);
  phone.permissions.revoke('exactAlarms', {isAnnounced: false});

  await runAndSettle(() => phone.permissions.grant('exactAlarms'));

  expect(phone.scheduler.getAlarm()).toMatchObject({scheduleAt: '2027-01-12T18:00', isExact: true});
});

describe('daylight saving in Berlin', () => {
  const SCHEDULES = [createSchedule('ring', '19:30'), createSchedule('vibrate', '02:30')];

  test('a skipped 02:30 fires at 03:00, and 19:30 stays local', async () => {
    const {phone, applies} = await startInBackground(SCHEDULES, '2027-03-27T12:00');

    await phone.clock.advanceTo('2027-03-29T12:00');

    expect(applies).toEqual([
      'ring 27T19:30',
      'vibrate 28T03:00',
      'ring 28T19:30',
      'vibrate 29T02:30',
    ]);
  });

  test('a repeated 02:30 fires once, and 19:30 stays local', async () => {
    const {phone, applies} = await startInBackground(SCHEDULES, '2027-10-30T12:00');

    await phone.clock.advanceTo('2027-11-01T12:00');

    expect(applies).toEqual([
      'ring 30T19:30',
      'vibrate 31T02:30',
      'ring 31T19:30',
      'vibrate 01T02:30',
    ]);
  });

  test('a reboot inside the repeated hour does not fire 02:30 again', async () => {
    const {phone, applies} = await startInBackground(SCHEDULES, '2027-10-31T01:00');
    await phone.clock.advanceMinutes(130);

    await phone.reboot();
    await phone.clock.advanceMinutes(60);

    expect(applies).toEqual(['vibrate 31T02:30']);
  });
});

describe('travel', () => {
  test('west fires the evening again in the new zone', async () => {
    const {phone, applies} = await startInBackground(EVENING, '2027-01-12T21:00');
    await phone.clock.advanceTo('2027-01-12T23:00');

    await phone.clock.setTimeZone('America/New_York');
    await phone.clock.advanceTo('2027-01-12T23:00');

    expect(applies).toEqual(['vibrate 12T22:00', 'ring 12T18:00', 'vibrate 12T22:00']);
  });

  test('one hour west is not mistaken for daylight saving', async () => {
    const {phone, applies} = await startInBackground(EVENING, '2027-01-12T21:00');
    await phone.clock.advanceTo('2027-01-12T22:30');

    await phone.clock.setTimeZone('Europe/London');
    await phone.clock.advanceTo('2027-01-12T22:30');

    expect(applies).toHaveLength(2);
  });

  test('east applies the latest occurrence that the jump passed, then follows the new zone', async () => {
    const {phone, applies} = await startInBackground(EVENING, '2027-01-12T17:00');

    await phone.clock.setTimeZone('Asia/Tokyo');
    await phone.clock.advanceTo('2027-01-13T19:00');

    expect(applies).toEqual(['vibrate 13T01:00', 'ring 13T18:00']);
  });

  test('across a zone border and straight back applies nothing twice', async () => {
    const {phone, applies} = await startInBackground(EVENING, '2027-01-12T21:00');
    await phone.clock.advanceTo('2027-01-12T22:05');

    await phone.clock.setTimeZone('Europe/London');
    await phone.clock.setTimeZone('Europe/Berlin');

    expect(applies).toEqual(['vibrate 12T22:00']);
  });
});

describe('a clock that is set', () => {
  test('far forward and back again skips no later occurrence', async () => {
    const {phone, applies} = await startInBackground(EVENING);

    await phone.clock.setLocalDateTime('2030-06-01T23:00');
    await phone.clock.setLocalDateTime('2027-01-12T09:45');
    await phone.clock.advanceTo('2027-01-12T23:00');

    expect(applies).toEqual(['vibrate 01T23:00', 'ring 12T18:00', 'vibrate 12T22:00']);
  });

  test('back a little does not repeat the occurrence that just fired', async () => {
    const {phone, applies} = await startInBackground(EVENING);
    await phone.clock.advanceTo('2027-01-12T18:01');

    await phone.clock.setLocalDateTime('2027-01-12T17:30');
    await phone.clock.advanceTo('2027-01-12T21:00');

    expect(applies).toEqual(['ring 12T18:00']);
  });

  test('back a little fires an occurrence that has never fired', async () => {
    const {phone, applies} = await startInBackground([createSchedule('vibrate', '09:00')]);

    await phone.clock.setLocalDateTime('2027-01-12T08:59');
    await phone.clock.advanceMinutes(1);

    expect(applies).toEqual(['vibrate 12T09:00']);
  });
});

describe('a timed apply', () => {
  test('restores the previous values at its deadline, across a reboot', async () => {
    const {phone, runtime} = await startInBackground([]);
    phone.display.setState({isAdaptive: true});
    const expected = getPhoneSettings(phone);
    await applyProfile(runtime, 'night', 60);
    await phone.reboot({offMinutes: 59});
    expect(phone.dnd.getState().isOn).toBe(true);

    await phone.clock.advanceMinutes(1);

    expect(getPhoneSettings(phone)).toEqual(expected);
  });

  test('makes the previous profile active again', async () => {
    const {phone, runtime} = await startInBackground([]);
    await applyProfile(runtime, 'work');
    await applyProfile(runtime, 'gaming', 30);

    await phone.clock.advanceMinutes(30);

    expect(runtime.dataStore.getState().settings.activeProfileId).toBe('work');
  });

  test('restores nothing after another apply', async () => {
    const {phone, runtime} = await startInBackground([]);
    await applyProfile(runtime, 'night', 30);
    await applyProfile(runtime, 'work');

    await phone.clock.advanceHours(1);

    expect(phone.audio.getState().ringMode).toBe('vibrate');
  });

  test('restores nothing after a schedule', async () => {
    const {phone, runtime} = await startInBackground([createSchedule('work', '10:00')]);
    await applyProfile(runtime, 'night', 30);

    await phone.clock.advanceHours(1);

    expect(phone.audio.getState().ringMode).toBe('vibrate');
  });

  test.each([
    ['after', '10:30', 51],
    ['before', '10:00', 2],
  ])(
    'missed together with a schedule %s its deadline keeps their order',
    async (_order, startTime, brightness) => {
      const {phone, runtime} = await startInBackground([createSchedule('vibrate', startTime)]);
      await applyProfile(runtime, 'night', 30);

      await phone.reboot({offMinutes: 120});

      expect(phone.display.getState().brightness).toBe(brightness);
    },
  );

  test('on top of another returns to the values from before both', async () => {
    const {phone, runtime} = await startInBackground([]);
    const expected = getPhoneSettings(phone);
    await applyProfile(runtime, 'night', 30);
    await applyProfile(runtime, 'home', 60);

    await phone.clock.advanceHours(1);

    expect(getPhoneSettings(phone)).toEqual(expected);
  });

  test('keeps its deadline when a later apply is undone', async () => {
    const {phone, runtime} = await startInBackground([]);
    await applyProfile(runtime, 'vibrate', 30);
    const {undo} = await applyProfile(runtime, 'night');
    await undo();

    await phone.clock.advanceMinutes(30);

    expect(phone.audio.getState().ringMode).toBe('ring');
  });

  test('is not prolonged by a clock set far back', async () => {
    const {phone, runtime} = await startInBackground([]);
    await applyProfile(runtime, 'vibrate', 30);

    await phone.clock.setLocalDateTime('2026-01-12T09:41');
    await phone.clock.advanceMinutes(30);

    expect(phone.audio.getState().ringMode).toBe('ring');
  });
});
