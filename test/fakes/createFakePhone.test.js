import {createFakePhone} from './createFakePhone';

const flushMicrotasks = () => new Promise(resolve => setImmediate(resolve));

function createGrantedPhone(preset) {
  const phone = createFakePhone({preset});
  phone.permissions.grantAll();
  return phone;
}

describe('silent mode and DND', () => {
  test.each([
    ['pixel-36', true],
    ['samsung-34', false],
  ])('on %s, silent mode leaves DND on: %s', async (preset, isOn) => {
    const phone = createGrantedPhone(preset);
    await phone.device.audio.setRingMode('silent');
    expect(await phone.device.dnd.getState()).toEqual({isOn});
  });

  test('a coupled phone returns to its ring mode when DND ends', async () => {
    const {device} = createGrantedPhone('pixel-36');
    await device.audio.setRingMode('vibrate');
    await device.dnd.setEnabled(true);
    expect((await device.audio.getState()).ringMode).toBe('silent');
    await device.dnd.setEnabled(false);
    expect((await device.audio.getState()).ringMode).toBe('vibrate');
  });

  test.each([
    ['pixel-36', true],
    ['samsung-34', false],
  ])("on %s, another app's rule survives turning DND off: %s", async (preset, isOn) => {
    const phone = createGrantedPhone(preset);
    phone.dnd.setExternalRule(true);
    expect(await phone.device.dnd.setEnabled(false)).toEqual({isOn});
  });

  test('raising the ring volume in silent mode needs DND access', async () => {
    const phone = createFakePhone();
    phone.audio.setRingMode('silent');
    await expect(phone.device.audio.setVolume('ring', 2)).rejects.toMatchObject({
      code: 'permission',
    });
  });
});

describe('alarms', () => {
  async function setAlarm(scheduleAt) {
    const phone = createFakePhone();
    const firedTimes = [];
    phone.setHeadlessTask(async event => {
      if (event.type === 'alarm') {
        firedTimes.push(phone.clock.getState());
      }
    });
    await phone.device.scheduler.setAlarm({scheduleAt, restoreAtEpochMs: null});
    return {phone, firedTimes};
  }

  test('a time in the daylight-saving gap is due when the gap ends', async () => {
    const {phone, firedTimes} = await setAlarm('2027-03-28T02:30');
    await phone.clock.advanceTo('2027-03-29T00:00');
    expect(firedTimes).toMatchObject([{localDateTime: '2027-03-28T03:00'}]);
  });

  test('a time in the daylight-saving overlap takes the earlier instant', async () => {
    const {phone, firedTimes} = await setAlarm('2027-10-31T02:30');
    await phone.clock.advanceTo('2027-11-01T00:00');
    expect(firedTimes).toMatchObject([{localDateTime: '2027-10-31T02:30', utcOffsetMinutes: 120}]);
  });

  test('an alarm set during the repeated hour takes the later instant', async () => {
    const {phone, firedTimes} = await setAlarm(null);
    await phone.clock.advanceTo('2027-10-31T02:10');
    await phone.clock.advanceHours(1);
    await phone.device.scheduler.setAlarm({scheduleAt: '2027-10-31T02:30', restoreAtEpochMs: null});
    await phone.clock.advanceHours(1);
    expect(firedTimes).toMatchObject([{localDateTime: '2027-10-31T02:30', utcOffsetMinutes: 60}]);
  });

  test('a zone change keeps the instant of the alarm', async () => {
    const {phone, firedTimes} = await setAlarm('2027-01-12T18:00');
    await phone.clock.setTimeZone('America/New_York');
    await phone.clock.advanceDays(1);
    expect(firedTimes).toMatchObject([{localDateTime: '2027-01-12T12:00'}]);
  });

  test('setting the clock past the alarm fires it', async () => {
    const {phone, firedTimes} = await setAlarm('2027-01-12T18:00');
    await phone.clock.setLocalDateTime('2027-01-12T20:00');
    expect(firedTimes).toMatchObject([{localDateTime: '2027-01-12T20:00'}]);
  });
});

describe('the process', () => {
  test('an event does not reach a later subscriber', async () => {
    const phone = createFakePhone();
    const states = [];
    phone.torch.setEnabled(true);
    phone.device.torch.subscribe(state => states.push(state));
    await flushMicrotasks();
    expect(states).toEqual([]);
  });

  test('the device of a killed process has no effect', async () => {
    const phone = createFakePhone();
    const {device} = phone;
    phone.killProcess();
    device.torch.setEnabled(true);
    device.keyValueStore.set('key', 'value');
    await flushMicrotasks();
    expect(phone.torch.getState().isOn).toBe(false);
    expect(phone.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('a held call takes effect on release', async () => {
    const phone = createFakePhone();
    const release = phone.faults.hold('torch', 'setEnabled');
    const result = phone.device.torch.setEnabled(true);
    await flushMicrotasks();
    expect(phone.torch.getState().isOn).toBe(false);
    release();
    expect((await result).isOn).toBe(true);
  });

  test('a recording reports each phase before its outcome', async () => {
    const phone = createFakePhone();
    const {recorder} = phone.device;
    const events = [];
    recorder.subscribe(state => events.push(state.countdownSec || state.phase));
    recorder.subscribeToOutcomes(outcome => events.push(outcome.type));
    await recorder.start({audio: 'none', resolution: '720p', countdownSec: 3});
    phone.prompts.answer('captureConsent', true);
    await phone.clock.advanceSeconds(3);
    await recorder.stop();
    expect(events).toEqual(['consent', 3, 2, 1, 'recording', 'saving', 'idle', 'saved']);
  });

  test('saved state restores the grants and the time', async () => {
    const phone = createGrantedPhone('pixel-36');
    await phone.clock.advanceMinutes(19);
    const restored = createFakePhone({savedState: phone.saveState()});
    expect(restored.permissions.getState().overlay).toBe(true);
    expect(restored.clock.getState().localDateTime).toBe('2027-01-12T10:00');
  });
});
