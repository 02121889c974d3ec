import {BUILT_IN_THEMES} from '../../src/domain/builtInThemes';
import {purchasePro} from '../../src/services/pro/proPurchase';
import {runAndSettle, startPhone} from '../support/startPhone';

const getSettings = runtime => runtime.dataStore.getState().settings;

async function leaveAndReturn(phone) {
  await runAndSettle(() => phone.screen.pressHome());
  await runAndSettle(() => phone.screen.openOwnApp());
}

test('a launch finds and acknowledges a purchase that completed while the app was closed', async () => {
  const {phone, runtime} = await startPhone({setUp: ({billing}) => billing.setOwnership('owned')});

  expect(getSettings(runtime)).toMatchObject({
    isPro: true,
    lastVerifiedPurchaseAt: expect.any(String),
  });
  expect(phone.billing.getState().isAcknowledged).toBe(true);
});

test('a process that only shows the panel never calls Play', async () => {
  const {phone} = await startPhone({isReady: true, setUp: fake => fake.screen.pressHome()});

  await runAndSettle(() => phone.overlay.swipeHandle());

  expect(phone.getCalls('billing')).toEqual([]);
});

test.each(['hang', 'unavailable', 'unsupported'])('Pro survives a "%s" fault', async fault => {
  const {runtime} = await startPhone({
    settings: {isPro: true},
    setUp({billing, faults}) {
      billing.refund();
      faults.inject('billing', 'isOwned', fault);
    },
  });

  await runAndSettle(undefined, 60_000);

  expect(getSettings(runtime).isPro).toBe(true);
});

test("a refund ends Pro at the next return and keeps the user's themes", async () => {
  const premiumTheme = BUILT_IN_THEMES.find(theme => theme.premium);
  const themes = [{...premiumTheme, id: 'copy', builtIn: false}];
  const {phone, runtime} = await startPhone({settings: {isPro: true}, data: {themes}});
  phone.billing.refund();

  await leaveAndReturn(phone);

  expect(runtime.dataStore.getState()).toMatchObject({settings: {isPro: false}, themes});
});

test('a stale "not owned" does not undo a purchase that completed meanwhile', async () => {
  let answerQuery;
  const staleAnswer = new Promise(resolve => (answerQuery = resolve));
  const {phone, runtime} = await startPhone({
    setUp: ({device}) => (device.billing.isOwned = () => staleAnswer),
  });
  phone.prompts.queueAnswer('purchase', 'success');
  await runAndSettle(() => purchasePro(runtime));
  await runAndSettle(() => phone.screen.pressHome());

  await runAndSettle(() => answerQuery(false));

  expect(getSettings(runtime).isPro).toBe(true);
});

test('a pending payment that was cancelled is forgotten at the next return', async () => {
  const {phone, runtime} = await startPhone();
  phone.prompts.queueAnswer('purchase', 'pending');
  await runAndSettle(() => purchasePro(runtime));
  phone.billing.setOwnership('notOwned');

  await leaveAndReturn(phone);

  expect(runtime.purchaseStore.getState().ownership).toBe('notOwned');
});
