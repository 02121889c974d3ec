import {runAndSettle, startPhone} from '../support/startPhone';

test('a running service has a notification', async () => {
  const {phone} = await startPhone({isReady: true});

  expect(phone.notifications.getAll()).toMatchObject([{title: 'Control panel is on'}]);
});

test("the notification's action turns the panel off for good", async () => {
  const {phone, runtime} = await startPhone({isReady: true});

  await runAndSettle(() => phone.notifications.pressAction('turn-off-panel'));
  await phone.reboot();

  expect(runtime.dataStore.getState().settings.serviceEnabled).toBe(false);
  expect(phone.overlay.isHandleVisible()).toBe(false);
});
