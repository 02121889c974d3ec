import {screen} from '@testing-library/react-native';
import {BUILT_IN_THEMES} from '../../src/domain/builtInThemes';
import {STYLE_NAMES} from '../../src/domain/themes/themeLabels';
import {getHouseAd, listHouseAds} from '../../src/services/ads/houseAds';
import {pressButton} from '../support/appActions';
import {queryPanel, renderPanel} from '../support/renderPanel';
import {renderPhone} from '../support/renderPhone';
import {runAndSettle} from '../support/startPhone';

const AD_LABEL = /^Ad:/;
const queryAd = () => screen.queryByLabelText(AD_LABEL, {includeHiddenElements: true});

test('Home shows a labelled ad to a user without Pro', async () => {
  await renderPhone();

  expect(screen.getByRole('button', {name: AD_LABEL})).toHaveTextContent(/AD/);
});

test('a Pro user sees no ad while Play is unreachable', async () => {
  await renderPhone({settings: {isPro: true}, setUp: phone => phone.billing.setReachable(false)});

  expect(queryAd()).toBeNull();
});

test('a flow that began in the panel shows no ad', async () => {
  const {phone} = await renderPhone();

  await runAndSettle(() => phone.appWindow.open('permission:dndAccess'));

  expect(queryAd()).toBeNull();
});

test('Home shows no ad before Android has said what the app was launched for', async () => {
  await renderPhone({setUp: phone => phone.faults.inject('appWindow', 'takeLaunchTarget', 'hang')});

  expect(queryAd()).toBeNull();
});

test('the open panel shows no ad to a user without Pro', async () => {
  await renderPanel();

  expect(queryPanel()).toBeOnTheScreen();
  expect(queryAd()).toBeNull();
});

test('"See them" opens the gallery at the advertised style', async () => {
  const {phone} = await renderPhone();
  const {theme} = getHouseAd(phone.clock.getState().localDateTime);

  await pressButton(/See them$/);

  expect(screen.getByRole('radio', {name: STYLE_NAMES[theme.style]})).toBeChecked();
});

test.each(listHouseAds())('"$title" states the true number of themes', ({message, theme}) => {
  const themes = BUILT_IN_THEMES.filter(({premium, style}) => premium && style === theme.style);

  expect(parseInt(message, 10)).toBe(themes.length);
});
