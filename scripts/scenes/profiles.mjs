import {changeSettings, setOwnProfiles} from '../panelSteps.mjs';

const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const WEEK = [
  ['home', '07:00', WEEKDAYS],
  ['work', '09:00', WEEKDAYS],
  ['home', '18:00', WEEKDAYS],
  ['home', '09:00', [6, 7]],
  ['gaming', '19:00', [6]],
  ['night', '22:30', EVERY_DAY],
];

const OWN_PROFILES = [
  ['Gym', 'dumbbell'],
  ['Long drive to the grandparents', 'car'],
  ['Reading', 'book-open'],
];

const press = (page, name, role = 'button') => page.getByRole(role, {name}).last().click();
const openTab = page => press(page, 'Profiles', 'tab');

function storeWeek(page) {
  const schedules = WEEK.map(([profileId, startTime, days], index) => ({
    id: `schedule-${index}`,
    profileId,
    startTime,
    days,
    enabled: true,
    createdAt: new Date(index).toISOString(),
  }));
  return page.evaluate(items => {
    const {dataStore} = window.sidelight.runtime;
    dataStore.commit({schedules: items});
    dataStore.updateSettings({activeProfileId: 'work'});
  }, schedules);
}

async function storeOwnProfiles(page) {
  await setOwnProfiles(page, OWN_PROFILES);
  await changeSettings(page, {activeProfileId: 'own-1'});
}

async function openWeek(page) {
  await storeWeek(page);
  await openTab(page);
}

async function openEditor(page) {
  await openWeek(page);
  await press(page, /^Edit Night/);
}

const revokeDndAccess = page =>
  page.evaluate(() => window.sidelight.phone.permissions.revoke('dndAccess'));

const failAlarms = page =>
  page.evaluate(() => {
    window.sidelight.phone.faults.inject('scheduler', 'setAlarm', 'unavailable');
  });

const sceneSteps = {
  empty: openTab,
  week: openWeek,
  async 'long-names'(page) {
    await storeOwnProfiles(page);
    await openTab(page);
    await page.getByRole('button', {name: /^Apply for a while/}).scrollIntoViewIfNeeded();
  },
  async 'needs-access'(page) {
    await revokeDndAccess(page);
    await openWeek(page);
    await page.getByRole('button', {name: /^Add a schedule/}).scrollIntoViewIfNeeded();
  },
  'home-chip': storeWeek,
  async chooser(page) {
    await storeWeek(page);
    await press(page, /^Active profile/);
  },
  async timed(page) {
    await openWeek(page);
    await press(page, /^Apply for a while/);
    await press(page, /^Gaming/);
    await page.getByText('Gaming applied').waitFor();
    await page
      .getByRole('button', {name: 'End now'})
      .evaluate(button => button.scrollIntoView({block: 'center'}));
  },
  async result(page) {
    await revokeDndAccess(page);
    await openTab(page);
    await press(page, 'Apply Night');
    await page.getByRole('dialog').waitFor();
  },
  async 'failed-schedule'(page) {
    await openWeek(page);
    await revokeDndAccess(page);
    await page.evaluate(() => window.sidelight.phone.clock.advanceTo('2027-01-12T22:31'));
  },
  async 'failed-alarm'(page) {
    await failAlarms(page);
    await openWeek(page);
  },
  async 'failed-alarm-chooser'(page) {
    await failAlarms(page);
    await storeWeek(page);
    await press(page, 'Switching paused');
  },
  editor: openEditor,
  async 'editor-end'(page) {
    await openEditor(page);
    await page.getByRole('button', {name: /^Reset to default/}).scrollIntoViewIfNeeded();
  },
  async 'new-profile'(page) {
    await openTab(page);
    await press(page, 'New profile');
    await press(page, 'Save');
  },
  async 'long-name'(page) {
    await storeOwnProfiles(page);
    await openTab(page);
    await press(page, /^Edit Long drive/);
    await page.getByRole('textbox').fill('Long drive to the grandparents and back');
  },
  async discard(page) {
    await openEditor(page);
    await page.getByRole('textbox').fill('Sleep');
    await press(page, 'Back');
  },
  async icons(page) {
    await openEditor(page);
    await press(page, 'Change icon');
  },
  async themes(page) {
    await openEditor(page);
    await press(page, /^Panel theme/);
  },
  async schedule(page) {
    await openEditor(page);
    await press(page, /^22:30/);
  },
  async 'schedule-errors'(page) {
    await openEditor(page);
    await press(page, /^22:30/);
    await press(page, 'Weekends', 'radio');
    await press(page, 'Saturday', 'checkbox');
    await press(page, 'Sunday', 'checkbox');
    await page.getByRole('textbox', {name: 'Hour'}).fill('25');
  },
  async 'schedule-tie'(page) {
    await page.evaluate(() =>
      window.sidelight.phone.clock.setFormat({is24Hour: false, firstWeekday: 7}),
    );
    await openEditor(page);
    await press(page, /^Add a schedule/);
    await page.getByRole('textbox', {name: 'Hour'}).fill('6');
  },
};

export const scenes = [
  ...Object.entries(sceneSteps).map(([name, run]) => ({name, scenario: 'ready', run})),
  {
    name: 'first-apply',
    async run(page) {
      await openTab(page);
      await press(page, 'Apply Night');
      await page.getByRole('dialog').waitFor();
    },
  },
  {name: 'panel-chips', scenario: 'panel', run: page => press(page, 'Work profile')},
  {name: 'panel-many-chips', scenario: 'panel', run: storeOwnProfiles},
];
