import {screen} from '@testing-library/react-native';
import {pressButton} from './appActions';
import {getTile, openPanel, press, queryPanel} from './renderPanel';
import {runAndSettle} from './startPhone';

export function getOption(name) {
  return screen.getByRole('radio', {name});
}

export async function openRecorderSheet(phone) {
  if (queryPanel() === null) {
    await openPanel(phone);
  }
  await press(getTile('Screen recorder'));
}

export function pressStart() {
  return pressButton('Start recording');
}

export function giveConsent(phone) {
  return runAndSettle(() => phone.prompts.answer('captureConsent', true));
}

/** The countdown ticks on the phone's clock, which Jest's timers do not move. */
export function advancePhoneClock(phone, seconds) {
  return runAndSettle(() => phone.clock.advanceSeconds(seconds));
}

/** Goes from a closed or open panel to the end of the default countdown. */
export async function startRecording(phone) {
  await openRecorderSheet(phone);
  await pressStart();
  await giveConsent(phone);
  await advancePhoneClock(phone, 3);
}

export function stopFromNotification(phone) {
  return runAndSettle(() => phone.notifications.pressAction('stop-recording'));
}
