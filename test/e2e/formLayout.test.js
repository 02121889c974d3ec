import {scenes as proScenes} from '../../scripts/scenes/pro.mjs';
import {scenes as profileScenes} from '../../scripts/scenes/profiles.mjs';
import {waitForAnimations} from './support/actions.mjs';
import {launchBrowser, VIEWPORTS} from './support/browser.mjs';
import {getVisibleRatio} from './support/getVisibleRatio.mjs';
import {inspectScene} from './support/inspectScene.mjs';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser?.close());

function inspectByName(scenes, sceneName, pageOptions, inspect) {
  const scene = scenes.find(({name}) => name === sceneName);
  return inspectScene(browser, process.env.PREVIEW_URL, scene, pageOptions, inspect);
}

describe.each(['phone', 'small', 'landscape'])('in the %s viewport', viewportName => {
  test.each([
    ["Pro's last benefit beside a notice", proScenes, 'declined', 'Yours on your next phone too'],
    ["a schedule's tie", profileScenes, 'schedule-tie', /starts at the same time/],
    ["a schedule's time error", profileScenes, 'schedule-errors', /^Enter a time/],
  ])('%s is in view', async (_description, scenes, sceneName, text) => {
    const pageOptions = {viewport: VIEWPORTS[viewportName]};

    const visibleRatio = await inspectByName(scenes, sceneName, pageOptions, page =>
      getVisibleRatio(page.getByText(text)),
    );

    expect(visibleRatio).toBeCloseTo(1);
  });
});

test("a schedule's time error is in view above the keyboard of a small phone", async () => {
  const pageOptions = {viewport: VIEWPORTS.small, keyboard: 'on'};

  const visibleRatio = await inspectByName(profileScenes, 'schedule', pageOptions, async page => {
    await page.getByRole('textbox', {name: 'Hour'}).fill('25');
    await waitForAnimations(page);
    return getVisibleRatio(page.getByText(/^Enter a time/));
  });

  expect(visibleRatio).toBeCloseTo(1);
});

test('the titles of a segmented control have one size at font scale 2', async () => {
  const fontSizes = await inspectByName(profileScenes, 'editor', {fontScale: 2}, page =>
    page
      .getByRole('radiogroup', {name: 'Ring mode'})
      .getByText(/./)
      .evaluateAll(titles => titles.map(title => getComputedStyle(title).fontSize)),
  );

  expect(new Set(fontSizes).size).toBe(1);
});
