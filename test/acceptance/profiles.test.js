import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../support/appActions';
import {createProfile, createSchedule, getPhoneSettings} from '../support/profileData';
import {renderPanel} from '../support/renderPanel';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

async function openTab(options) {
  const session = await renderPhone({isReady: true, ...options});
  await pressControl('tab', 'Profiles');
  return session;
}

async function openEditor(name, options) {
  const session = await openTab(options);
  await pressButton(new RegExp(`^Edit ${name},`));
  return session;
}

async function typeTime(hour, minute) {
  await fireEvent.changeText(screen.getByLabelText('Hour'), hour);
  await fireEvent.changeText(screen.getByLabelText('Minute'), minute);
}

async function addSchedule(hour, minute) {
  await pressButton(/^Add a schedule/);
  await typeTime(hour, minute);
  await pressButton('Done');
}

const typeName = name => fireEvent.changeText(screen.getByLabelText('Name and icon'), name);
const advanceClock = (phone, time) => runAndSettle(() => phone.clock.advanceTo(time));
const revoke = key => phone => phone.permissions.revoke(key);

test('Night scheduled one minute ahead turns the phone silent with DND on, with the app closed', async () => {
  const {phone} = await openEditor('Night', {
    isReady: false,
    setUp: ({permissions}) => permissions.grantAll(),
  });
  await addSchedule('09', '42');
  await pressButton('Save');
  await screen.unmount();
  phone.screen.pressHome();
  phone.killProcess();
  expect(getPhoneSettings(phone)).toMatchObject({ringMode: 'ring', isDndOn: false});

  await phone.clock.advanceMinutes(1);

  expect(getPhoneSettings(phone)).toMatchObject({ringMode: 'silent', isDndOn: true});
});

describe('the tab', () => {
  test('says that nothing switches while there is no schedule', async () => {
    await openTab();

    expect(screen.getByRole('heading', {name: 'No automatic switching'})).toBeOnTheScreen();
  });

  test('shows the week and the next switch', async () => {
    await openTab({
      data: {schedules: [createSchedule('home', '18:00'), createSchedule('night', '22:00')]},
    });

    expect(
      screen.getByLabelText('Monday: Night from 0:00, Home from 18:00, Night from 22:00'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Next: Home at 18:00, In 8 h 19 min'}),
    ).toBeOnTheScreen();
  });

  test('warns when schedules can be late', async () => {
    await openTab({
      data: {schedules: [createSchedule('home', '18:00')]},
      setUp: revoke('exactAlarms'),
    });

    expect(screen.getByText('Switches can be late')).toBeOnTheScreen();
  });

  test('applies a profile and marks it active', async () => {
    const {phone} = await openTab();

    await pressButton('Apply Work');

    expect(phone.audio.getState().ringMode).toBe('vibrate');
    expect(screen.getByRole('button', {name: /^Work is active/})).toBeOnTheScreen();
  });

  test('undoes an apply from the snackbar', async () => {
    const {phone} = await openTab();
    const expected = getPhoneSettings(phone);
    await pressButton('Apply Night');

    await pressButton('Undo');

    expect(getPhoneSettings(phone)).toEqual(expected);
    expect(screen.getByRole('button', {name: 'Apply Night'})).toBeOnTheScreen();
  });

  test('says so when storage refuses an apply', async () => {
    const {phone} = await openTab();
    phone.keyValueStore.throwAfterWrites(0);

    await pressButton('Apply Night');

    expect(screen.getByText(/^Couldn't switch/)).toBeOnTheScreen();
  });

  test('applies a profile for a while and shows when it ends', async () => {
    await openTab();
    await pressButton(/^Apply for a while/);
    await pressControl('radio', '1 h');

    await pressButton(/^Gaming,/);

    expect(screen.getByText('Switches back at 10:41')).toBeOnTheScreen();
  });

  test('ends a timed apply early', async () => {
    const {phone} = await openTab();
    const expected = getPhoneSettings(phone);
    await pressButton(/^Apply for a while/);
    await pressButton(/^Night,/);

    await pressButton('End now');

    expect(getPhoneSettings(phone)).toEqual(expected);
  });
});

test('Allow access obtains each missing grant in turn, and then applies the profile', async () => {
  const {phone} = await openTab({isReady: false});
  await pressButton('Apply Night');

  await pressButton('Allow access');
  await pressButton('Continue');
  await runAndSettle(() => phone.permissions.answerPage(true));
  await pressButton('Continue');
  await runAndSettle(() => phone.permissions.answerPage(true));

  expect(screen.getByText('Night applied')).toBeOnTheScreen();
});

test('a week with one scheduled profile says how to end it', async () => {
  await openTab({data: {schedules: [createSchedule('night', '22:00')]}});

  expect(screen.getByText(/Schedule another to end it/)).toBeOnTheScreen();
});

describe('a partly applied profile', () => {
  test('lists each setting with what happened to it', async () => {
    await openTab({setUp: revoke('dndAccess')});

    await pressButton('Apply Night');

    expect(
      screen.getByLabelText('Ring mode: Silent, Needs “Do Not Disturb access”'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Brightness: 10%, Applied')).toBeOnTheScreen();
  });

  test('is completed once Fix has obtained the grant', async () => {
    const {phone} = await openTab({setUp: revoke('dndAccess')});
    await pressButton('Apply Night');
    await pressButton('Fix Ring mode');
    await pressButton('Continue');

    await runAndSettle(() => phone.permissions.answerPage(true));

    expect(getPhoneSettings(phone)).toMatchObject({ringMode: 'silent', isDndOn: true});
    expect(screen.getByText('Night applied')).toBeOnTheScreen();
  });

  test("offers the system page for another app's DND", async () => {
    const {phone} = await openTab({setUp: ({dnd}) => dnd.setExternalRule(true)});
    await pressButton('Apply Home');

    await pressButton('Fix Do Not Disturb');

    expect(phone.intents.getStarted()).toMatchObject([
      {action: 'android.settings.ZEN_MODE_SETTINGS'},
    ]);
  });

  test("that a schedule applied is named on the tab, which the notification's tap opens", async () => {
    const {phone} = await renderPhone({
      isReady: true,
      preset: 'samsung-34',
      data: {schedules: [createSchedule('night', '22:00')]},
      setUp: ({audio}) => audio.setIgnoringWrites(true),
    });
    await runAndSettle(() => phone.screen.pressHome());
    await advanceClock(phone, '2027-01-12T22:00');

    await runAndSettle(() => phone.notifications.tap('profile-result'));

    expect(screen.getByText('Night was partly applied on schedule')).toBeOnTheScreen();
    expect(screen.getByText(/^Not changed: Ring mode\./)).toBeOnTheScreen();
  });
});

describe('the profile editor', () => {
  test('creates a profile', async () => {
    await openTab();
    await pressButton('New profile');
    await typeName('  Gym ');
    await pressControl('radio', 'Ring mode: Vibrate');

    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Edit Gym, Vibrate'})).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a name.'],
    ['night', 'Another profile has this name.'],
  ])('refuses the name "%s"', async (name, error) => {
    const {runtime} = await openEditor('Work');
    await typeName(name);

    await pressButton('Save');

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(runtime.dataStore.getState().profiles).toEqual([]);
  });

  test('keeps the brightness level through a switch to Leave and back', async () => {
    await openEditor('Work');

    await pressControl('radio', 'Brightness: Leave');
    await pressControl('radio', 'Brightness: Set');
    await pressButton('Save');

    expect(screen.getByRole('button', {name: /^Edit Work, Vibrate · 70%/})).toBeOnTheScreen();
  });

  test('asks before it discards changes', async () => {
    await openEditor('Work');
    await typeName('Office');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the input when the save fails', async () => {
    const {phone} = await openEditor('Work');
    await typeName('Office');
    phone.keyValueStore.throwAfterWrites(0);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name and icon')).toHaveDisplayValue('Office');
  });

  test('resets an edited built-in profile, which cannot be deleted', async () => {
    await openEditor('Sleep', {
      data: {profiles: [createProfile({id: 'night', name: 'Sleep', builtIn: true})]},
    });
    expect(screen.queryByRole('button', {name: /^Delete profile/})).not.toBeOnTheScreen();

    await pressButton(/^Reset to default/);
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Edit Night, Silent · 10% · DND on'}),
    ).toBeOnTheScreen();
  });

  test('no longer marks a profile active once its settings differ from the phone', async () => {
    await openEditor('Work', {settings: {activeProfileId: 'work'}});
    await pressControl('radio', 'Ring mode: Silent');

    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Apply Work'})).toBeOnTheScreen();
  });

  describe('deleting a profile', () => {
    const data = {profiles: [createProfile()], schedules: [createSchedule('reading', '20:00')]};

    test('deletes its schedules and their alarm', async () => {
      const {phone, runtime} = await openEditor('Reading', {data});

      await pressButton(/^Delete profile/);

      expect(runtime.dataStore.getState()).toMatchObject({profiles: [], schedules: []});
      expect(phone.scheduler.getAlarm()).toBeNull();
    });

    test('can be undone', async () => {
      const {runtime} = await openEditor('Reading', {data});
      await pressButton(/^Delete profile/);

      await pressButton('Undo');

      expect(runtime.dataStore.getState()).toMatchObject(data);
    });
  });
});

describe('the schedule editor', () => {
  test('opens from the empty tab for the chosen profile', async () => {
    await openTab();
    await pressButton('Add a schedule');
    await pressButton(/^Night,/);

    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByText('Next: Night at 22:00')).toBeOnTheScreen();
  });

  test('follows a 12-hour clock', async () => {
    const {phone} = await openEditor('Night', {
      setUp: ({clock}) => clock.setFormat({is24Hour: false}),
    });
    await pressButton(/^Add a schedule/);
    await typeTime('12', '15');
    await pressControl('radio', 'AM');

    await pressButton('Done');
    await pressButton('Save');

    expect(phone.scheduler.getAlarm().scheduleAt).toBe('2027-01-13T00:15');
  });

  test('refuses an hour that does not exist', async () => {
    await openEditor('Night');
    await pressButton(/^Add a schedule/);

    await typeTime('25', '00');

    expect(screen.getByText('Enter a time from 00:00 to 23:59.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  test('refuses a schedule without days', async () => {
    await openEditor('Night', {data: {schedules: [createSchedule('night', '22:00', {days: [1]})]}});
    await pressButton('22:00, Mon');

    await pressControl('checkbox', 'Monday');

    expect(screen.getByText('Pick at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  test('points out a tie and its winner', async () => {
    await openEditor('Night', {
      data: {schedules: [createSchedule('home', '22:00', {days: [6, 7]})]},
    });

    await pressButton(/^Add a schedule/);

    expect(
      screen.getByText(
        'Home starts at the same time (weekends). This schedule is newer, so it wins.',
      ),
    ).toBeOnTheScreen();
  });

  test('turns a schedule off with its switch', async () => {
    const {phone} = await openEditor('Night', {
      data: {schedules: [createSchedule('night', '22:00')]},
    });

    await pressControl('switch', '22:00, Every day');
    await pressButton('Save');

    expect(phone.scheduler.getAlarm()).toBeNull();
  });

  test('does not apply a new schedule whose time has passed today', async () => {
    const {phone} = await openEditor('Night', {
      data: {schedules: [createSchedule('home', '18:00')]},
    });
    await advanceClock(phone, '2027-01-12T12:00');
    await addSchedule('11', '00');

    await pressButton('Save');

    expect(phone.dnd.getState().isOn).toBe(false);
  });

  test('explains each permission that the first schedule needs', async () => {
    await openEditor('Night', {isReady: false});
    await addSchedule('22', '00');

    await pressButton('Save');

    for (const title of [
      'Switch profiles on time',
      'Allow Do Not Disturb',
      'Allow brightness and rotation',
      'Allow notifications',
    ]) {
      expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
      await pressButton('Not now');
    }
  });

  test('lists 1,000 schedules a page at a time', async () => {
    const schedules = Array.from({length: 1000}, () => createSchedule('night', '22:00'));

    await openEditor('Night', {data: {schedules}});

    expect(screen.getByRole('button', {name: 'Show more (990)'})).toBeOnTheScreen();
  });
});

describe("Home's chip", () => {
  test('applies the chosen profile and says until when it holds', async () => {
    await renderPhone({isReady: true, data: {schedules: [createSchedule('home', '18:00')]}});
    await pressButton('Choose a profile');

    await pressButton(/^Work,/);

    expect(
      screen.getByRole('button', {name: 'Active profile: Work until 18:00'}),
    ).toBeOnTheScreen();
  });
});

describe("the panel's chips", () => {
  test('apply a profile and select it', async () => {
    const {phone} = await renderPanel();

    await pressButton('Night profile');

    expect(phone.dnd.getState().isOn).toBe(true);
    expect(screen.getByRole('button', {name: 'Night profile'})).toBeSelected();
  });

  test('offer Undo', async () => {
    const {phone} = await renderPanel();
    const expected = getPhoneSettings(phone);
    await pressButton('Night profile');

    await pressButton('Undo');

    expect(getPhoneSettings(phone)).toEqual(expected);
  });

  test('name the blocked settings and offer Fix', async () => {
    await renderPanel({setUp: revoke('dndAccess')});

    await pressButton('Night profile');

    expect(screen.getByText(/Not changed: Ring mode, Do Not Disturb\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Fix'})).toBeOnTheScreen();
  });
});
