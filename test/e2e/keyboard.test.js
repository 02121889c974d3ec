import {waitForAnimations} from './support/actions.mjs';
import {launchBrowser, VIEWPORTS} from './support/browser.mjs';
import {getVisibleRatio} from './support/getVisibleRatio.mjs';
import {inspectScene} from './support/inspectScene.mjs';

const SEARCH_FIELDS = [
  ['Search tiles', 'layout', 'gallery'],
  ['Search apps', 'layout', 'app-picker'],
  ['Search apps', 'handle', 'game-picker'],
  ['Search apps', 'shortcuts', 'picker'],
];
// In landscape Android edits these in the keyboard's own full-screen field.
const FORM_FIELDS = [
  ['Name and icon', 'profiles', 'new-profile'],
  ['Hour', 'profiles', 'schedule'],
  ['Minute', 'profiles', 'schedule'],
  ['Theme name', 'themes', 'name'],
  ['Accent color', 'themes', 'picker'],
  ['Theme code', 'themes', 'import'],
];

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser?.close());

describe.each([
  ['phone', [...SEARCH_FIELDS, ...FORM_FIELDS]],
  ['small', [...SEARCH_FIELDS, ...FORM_FIELDS]],
  ['landscape', SEARCH_FIELDS],
])('with the keyboard open in the %s viewport', (viewportName, fields) => {
  test.each(fields)('"%s" is in view in %s-%s', async (label, fileName, sceneName) => {
    const {scenes} = require(`../../scripts/scenes/${fileName}.mjs`);
    const scene = scenes.find(({name}) => name === sceneName);
    const pageOptions = {viewport: VIEWPORTS[viewportName], keyboard: 'on'};

    const visibleRatio = await inspectScene(
      browser,
      process.env.PREVIEW_URL,
      scene,
      pageOptions,
      async page => {
        const field = page.getByLabel(label, {exact: true});
        await field.click();
        await waitForAnimations(page);
        return getVisibleRatio(field);
      },
    );

    expect(visibleRatio).toBeCloseTo(1);
  });
});
