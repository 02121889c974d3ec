import {screen} from '@testing-library/react-native';
import {BUILT_IN_THEMES} from '../../src/domain/builtInThemes';
import {getActiveTheme} from '../../src/services/activeTheme';
import {pressButton, pressControl} from '../support/appActions';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

const PREMIUM_THEMES = BUILT_IN_THEMES.filter(theme => theme.premium);
const [PREMIUM_THEME] = PREMIUM_THEMES;

const isPro = runtime => runtime.dataStore.getState().settings.isPro;
const queryAd = () => screen.queryByRole('button', {name: /^Ad:/});
const queryBuyButton = () => screen.queryByRole('button', {name: /^Buy Pro/});
const queryThanks = () => screen.queryByRole('heading', {name: 'Thank you!'});
const disconnectPlay = phone => phone.billing.setReachable(false);

async function openPro(options) {
  const session = await renderPhone({isReady: true, ...options});
  await pressButton(/^Sidelight Pro/);
  return session;
}

async function buyPro(phone, answer) {
  await pressButton(/^Buy Pro/);
  await runAndSettle(() => phone.prompts.answer('purchase', answer));
}

describe('buying and restoring', () => {
  test('buying Pro removes the ad', async () => {
    const {phone} = await openPro();

    await buyPro(phone, 'success');
    await pressButton('Done');

    expect(screen.getByRole('button', {name: /^Sidelight Pro, Unlocked/})).toBeOnTheScreen();
    expect(queryAd()).toBeNull();
  });

  test('a locked theme leads to Pro and applies after the purchase', async () => {
    const {phone, runtime} = await renderPhone({isReady: true});
    await pressButton(/^Theme,/);
    await pressButton(`${PREMIUM_THEME.name}, needs Pro`);
    await pressButton(/^Apply/);
    const title = `Get ${PREMIUM_THEME.name} and ${PREMIUM_THEMES.length - 1} more`;
    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();

    await buyPro(phone, 'success');
    await pressButton('Done');
    await pressButton(/^Apply/);

    expect(getActiveTheme(runtime).id).toBe(PREMIUM_THEME.id);
  });

  test('after a reinstall, Restore brings Pro back', async () => {
    const {phone, runtime} = await openPro({
      setUp({billing}) {
        billing.setOwnership('owned');
        billing.setReachable(false);
      },
    });
    phone.billing.setReachable(true);
    expect(isPro(runtime)).toBe(false);

    await pressButton('Restore purchase');

    expect(queryThanks()).toBeOnTheScreen();
  });
});

describe('the offer', () => {
  test("shows Play's price", async () => {
    await openPro({setUp: phone => phone.billing.setPrice('¥600')});

    expect(screen.getByRole('button', {name: 'Buy Pro for ¥600'})).toBeEnabled();
  });

  test('counts the premium themes of the catalog', async () => {
    await openPro();

    expect(screen.getByText(`${PREMIUM_THEMES.length} Pro themes in 7 styles`)).toBeOnTheScreen();
  });

  test('previews the theme that the user taps', async () => {
    await openPro();
    const name = screen.getAllByRole('radio')[1].props.accessibilityLabel;

    await pressControl('radio', name);

    expect(screen.getByRole('img', {name: `Panel preview: ${name}`})).toBeOnTheScreen();
  });

  test('cannot be bought before the price is known', async () => {
    await openPro({setUp: phone => phone.faults.inject('billing', 'getPrice', 'hang')});

    expect(screen.getByRole('button', {name: 'Getting the price'})).toBeDisabled();
  });

  test('loads the price again after Play was unreachable', async () => {
    const {phone} = await openPro({setUp: disconnectPlay});
    expect(screen.getByText("Can't reach Google Play")).toBeOnTheScreen();
    phone.billing.setReachable(true);

    await pressButton('Try again');

    expect(queryBuyButton()).toBeEnabled();
  });

  test('opens for the pro launch target', async () => {
    const {phone} = await renderPhone();

    await runAndSettle(() => phone.appWindow.open('pro'));

    expect(queryBuyButton()).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('that is cancelled shows no error', async () => {
    const {phone} = await openPro();

    await buyPro(phone, 'cancel');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(queryBuyButton()).toBeEnabled();
  });

  test('that fails says so and unlocks nothing', async () => {
    const {phone, runtime} = await openPro();

    await buyPro(phone, 'failure');

    expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
    expect(isPro(runtime)).toBe(false);
  });

  test('that never answers frees the Buy button', async () => {
    await openPro({setUp: phone => phone.faults.inject('billing', 'purchase', 'hang')});
    await pressButton(/^Buy Pro/);
    expect(queryBuyButton()).toBeDisabled();

    await runAndSettle(undefined, 15_000);

    expect(queryBuyButton()).toBeEnabled();
  });

  test('that is pending unlocks Pro only once it completes', async () => {
    const {phone, runtime} = await openPro();
    await buyPro(phone, 'pending');
    expect(screen.getByRole('alert')).toHaveTextContent(/Payment pending/);
    expect(isPro(runtime)).toBe(false);

    await runAndSettle(() => phone.billing.completePendingPurchase());

    expect(queryThanks()).toBeOnTheScreen();
  });

  test('that an earlier process left pending is not offered again', async () => {
    await openPro({setUp: phone => phone.billing.setOwnership('pending')});

    expect(screen.getByRole('alert')).toHaveTextContent(/Payment pending/);
    expect(queryBuyButton()).toBeNull();
  });

  test('that cannot be saved says so, and is saved by Try again', async () => {
    const {phone} = await openPro();
    phone.keyValueStore.throwAfterWrites(0);
    await buyPro(phone, 'success');
    expect(screen.getByText("You own Pro, but it couldn't be saved")).toBeOnTheScreen();
    phone.keyValueStore.clearFault();

    await pressButton('Try again');

    expect(queryThanks()).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await openPro();

    await pressButton('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('says when Play is unreachable', async () => {
    const {phone} = await openPro();
    disconnectPlay(phone);

    await pressButton('Restore purchase');

    expect(screen.getByText("Can't reach Google Play")).toBeOnTheScreen();
  });
});
