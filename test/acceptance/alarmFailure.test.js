import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../support/appActions';
import {createSchedule} from '../support/profileData';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle, startPhone} from '../support/startPhone';

const NOTICE_TITLE = 'Automatic switching is paused';
const SCHEDULES = [createSchedule('home', '18:00')];

/** `clearFault` lets `scheduler.setAlarm` succeed again. */
async function startWithFailingAlarm(start, schedules = SCHEDULES) {
  let clearFault;
  const session = await start({
    isReady: true,
    data: {schedules},
    setUp(phone) {
      clearFault = phone.faults.inject('scheduler', 'setAlarm', 'unavailable');
    },
  });
  return {phone: session.phone, clearFault};
}

async function openTab(schedules) {
  const session = await startWithFailingAlarm(renderPhone, schedules);
  await pressControl('tab', 'Profiles');
  return session;
}

describe('the Profiles tab, when the alarm cannot be set,', () => {
  test('gives the reason in place of the next switch', async () => {
    await openTab();

    expect(screen.getByRole('alert')).toHaveTextContent(/Android didn't accept the alarm/);
    expect(screen.queryByText(/^Next:/)).toBeNull();
  });

  test('sets the alarm on Try again', async () => {
    const {phone, clearFault} = await openTab();
    clearFault();

    await pressButton('Try again');

    expect(phone.scheduler.getAlarm().scheduleAt).toBe('2027-01-12T18:00');
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
    expect(screen.getByText('Next: Home at 18:00')).toBeOnTheScreen();
  });

  test('says so when Try again fails too', async () => {
    await openTab();

    await pressButton('Try again');

    expect(screen.getByText(/^Still couldn't set the alarm/)).toBeOnTheScreen();
  });

  test('does not promise the end of a timed apply', async () => {
    await openTab([]);
    await pressButton(/^Apply for a while/);

    await pressButton(/^Gaming,/);

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("Won't switch back")).toBeOnTheScreen();
  });

  test('shows no notice while no alarm is needed', async () => {
    await openTab([]);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

test("Home's chip leads to the retry of a failed alarm", async () => {
  const {phone, clearFault} = await startWithFailingAlarm(renderPhone);
  clearFault();
  await pressButton('Switching paused');

  await pressButton('Try again');

  expect(phone.scheduler.getAlarm()).not.toBeNull();
});

describe('the notification of a failed alarm', () => {
  test('sets the alarm when it is tapped', async () => {
    const {phone, clearFault} = await startWithFailingAlarm(startPhone);
    await runAndSettle(phone.screen.pressHome);
    clearFault();

    await runAndSettle(() => phone.notifications.tap('profile-alarm'));

    expect(phone.scheduler.getAlarm()).not.toBeNull();
  });

  test('stays dismissed while the automatic retries fail', async () => {
    const {phone} = await startWithFailingAlarm(startPhone);
    phone.notifications.dismiss('profile-alarm');
    phone.clearCalls();

    await runAndSettle(() => phone.clock.advanceMinutes(2));

    expect(phone.getCalls('scheduler', 'setAlarm')).not.toHaveLength(0);
    expect(phone.notifications.findById('profile-alarm')).toBeNull();
  });

  test('is removed when a later process sets the alarm', async () => {
    const {phone, clearFault} = await startWithFailingAlarm(startPhone);
    phone.screen.pressHome();
    phone.killProcess();
    expect(phone.notifications.findById('profile-alarm').title).toBe(NOTICE_TITLE);
    clearFault();

    await startPhone({phone});

    expect(phone.notifications.findById('profile-alarm')).toBeNull();
  });
});
