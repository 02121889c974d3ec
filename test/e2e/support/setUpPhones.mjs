import {closePhonePage, launchBrowser, openPhonePage} from './browser.mjs';

/**
 * Registers the hooks of a test file and returns `openPhone(options)`, which resolves with a
 * Playwright page. An uncaught error in that page fails the test.
 */
export function setUpPhones() {
  let browser;
  const openPages = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(openPages.splice(0).map(closePhonePage)));
  afterAll(() => browser?.close());

  return async function openPhone(options) {
    const page = await openPhonePage(browser, process.env.PREVIEW_URL, options);
    openPages.push(page);
    return page;
  };
}
