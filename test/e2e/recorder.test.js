import {getPanel, openShade, waitForAnimations, waitUntil} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

async function startCountdown(page) {
  await getPanel(page)
    .getByRole('button', {name: /^Screen recorder,/})
    .click();
  await waitForAnimations(page);
  for (const name of ['720p', '3 seconds', 'Microphone']) {
    await getPanel(page).getByRole('radio', {name}).click();
  }
  await getPanel(page).getByRole('button', {name: 'Start recording'}).click();
  await page.getByRole('button', {name: 'Start now'}).click();
  await page.getByRole('timer', {name: 'Recording starts in 3'}).waitFor();
}

test('720p with the microphone is saved by Stop in the notification', async () => {
  const page = await openPhone({scenario: 'panel'});
  await startCountdown(page);
  await page.evaluate(() => window.sidelight.phone.clock.advanceSeconds(3));

  await openShade(page);
  await page.getByRole('button', {name: 'Stop', exact: true}).click();

  await page.getByRole('article', {name: 'Recording saved'}).waitFor();
  expect(await page.evaluate(() => window.sidelight.phone.recorder.getVideos())).toMatchObject([
    {config: {audio: 'mic', resolution: '720p', countdownSec: 3}},
  ]);
});

test('Cancel lies inside the reported bounds and ends the countdown', async () => {
  const page = await openPhone({scenario: 'panel'});
  await startCountdown(page);

  await getPanel(page).getByRole('button', {name: 'Cancel'}).click();

  await waitUntil(async () => {
    const phases = await page.evaluate(() => {
      const {recorder, overlay} = window.sidelight.phone;
      return [recorder.getState().phase, overlay.getState().panelPhase];
    });
    expect(phases).toEqual(['idle', 'open']);
  });
});
