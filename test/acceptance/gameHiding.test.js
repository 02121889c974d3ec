import {DEFAULT_HANDLE_CONFIG} from '../../src/domain/handle';
import {setHiddenInApp} from '../../src/services/handle/gameHiding';
import {runAndSettle, startPhone} from '../support/startPhone';

const GAME = 'com.example.blockdrop';

async function startInGame() {
  const handle = {...DEFAULT_HANDLE_CONFIG, hiddenInPackages: [GAME]};
  const session = await startPhone({isReady: true, data: {handle}});
  await runAndSettle(() => session.phone.screen.openApp(GAME));
  expect(session.phone.overlay.isHandleVisible()).toBe(false);
  return session;
}

test.each([
  ['the list becomes empty', ({runtime}) => setHiddenInApp(runtime, GAME, false)],
  ['the panel service stops', ({phone}) => phone.overlay.killService()],
  ['usage access is revoked', ({phone}) => phone.permissions.revoke('usageAccess')],
])('watching stops when %s', async (_cause, stopDetection) => {
  const session = await startInGame();

  await runAndSettle(() => stopDetection(session));

  expect(session.phone.foregroundApp.isWatching()).toBe(false);
});

test('the handle returns in an app that is not listed', async () => {
  const {phone} = await startInGame();

  await runAndSettle(() => phone.screen.openApp('com.example.notes'));

  expect(phone.overlay.isHandleVisible()).toBe(true);
});

test('the handle returns when usage access is revoked without notice', async () => {
  const {phone} = await startInGame();

  await runAndSettle(() => phone.permissions.revoke('usageAccess', {isAnnounced: false}));

  expect(phone.overlay.isHandleVisible()).toBe(true);
});

test('the handle returns when detection fails', async () => {
  const {phone} = await startInGame();
  phone.faults.inject('foregroundApp', 'getState', 'unavailable');

  await runAndSettle(() => phone.device.overlay.openPanel());

  expect(phone.overlay.isHandleVisible()).toBe(true);
});

test('a failed attempt to show the handle is repeated at the next change', async () => {
  const {phone} = await startInGame();
  const removeFault = phone.faults.inject('overlay', 'setHandleHidden', 'unavailable');
  await runAndSettle(() => phone.screen.pressHome());
  removeFault();

  await runAndSettle(() => phone.screen.openApp('com.example.notes'));

  expect(phone.overlay.isHandleVisible()).toBe(true);
});

test('hiding works after a boot without the app being opened', async () => {
  const {phone} = await startInGame();
  await runAndSettle(() => phone.reboot());
  expect(phone.overlay.isHandleVisible()).toBe(true);

  await runAndSettle(() => phone.screen.openApp(GAME));

  expect(phone.overlay.isHandleVisible()).toBe(false);
});
