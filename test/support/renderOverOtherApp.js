import {openPanel} from './renderPanel';
import {renderPhone} from './renderPhone';
import {runAndSettle} from './startPhone';

export const OTHER_APP = {type: 'app', packageName: 'com.example.messages'};

/** Opens the panel over another app, with our app mounted. Takes the options of `startPhone`. */
export async function renderOverOtherApp(options) {
  const session = await renderPhone({isReady: true, ...options});
  await runAndSettle(() => session.phone.screen.openApp(OTHER_APP.packageName));
  await openPanel(session.phone);
  return session;
}
