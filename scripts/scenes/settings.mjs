import {waitForAnimations} from '../../test/e2e/support/actions.mjs';

const pressButton = (page, name) => page.getByRole('button', {name}).click();

async function openSettings(page, ...buttonNames) {
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  for (const name of buttonNames) {
    await waitForAnimations(page);
    await pressButton(page, name);
  }
}

async function pickSavedBackup(page) {
  await openSettings(page, 'Back up to a file', /^Save$/, 'Restore from a file', /\.json$/);
  await page.getByText('Backup saved').waitFor({state: 'hidden'});
}

async function pickFile(page, file) {
  await page.evaluate(added => window.sidelight.phone.documents.addFile(added), file);
  await openSettings(page, 'Restore from a file', file.name);
}

export const scenes = [
  {name: 'top', scenario: 'ready', run: openSettings},
  {
    name: 'bottom',
    scenario: 'ready',
    async run(page) {
      await openSettings(page);
      await page.getByText('Version', {exact: true}).scrollIntoViewIfNeeded();
    },
  },
  {name: 'tile-steps', device: 'xiaomi-30', run: page => openSettings(page, 'Add to Quick')},
  {name: 'restore', scenario: 'ready', run: pickSavedBackup},
  {
    name: 'restored',
    scenario: 'ready',
    async run(page) {
      await pickSavedBackup(page);
      await pressButton(page, /^Restore$/);
    },
  },
  {name: 'wrong-file', run: page => pickFile(page, {name: 'notes.txt', text: 'Milk, eggs'})},
  {name: 'privacy', run: page => openSettings(page, 'Privacy')},
  {name: 'licenses', run: page => openSettings(page, 'Open-source licenses')},
  {name: 'license', run: page => openSettings(page, 'Open-source licenses', 'ansi-regex')},
];
