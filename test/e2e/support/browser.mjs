import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 90_000;

export const VIEWPORTS = {
  phone: {width: 360, height: 800},
  small: {width: 320, height: 568},
  landscape: {width: 800, height: 360},
  tablet: {width: 800, height: 1280},
};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(path => existsSync(path));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({executablePath: findChromium()});
}

/**
 * Opens the simulated phone with empty storage and a frozen clock. `options` takes `scenario`,
 * `device`, `fontScale`, `keyboard`, `clock` and `frame` (see dev/previewOptions.ts) and
 * Playwright's context options.
 */
export async function openPhonePage(browser, previewUrl, options = {}) {
  const {
    scenario,
    device,
    fontScale,
    keyboard,
    clock = 'frozen',
    frame = 'none',
    ...contextOptions
  } = options;
  const page = await browser.newPage({viewport: VIEWPORTS.phone, ...contextOptions});
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const url = new URL(previewUrl);
  url.search = new URLSearchParams({
    frame,
    clock,
    ...(scenario && {scenario}),
    ...(device && {device}),
    ...(fontScale && {fontScale}),
    ...(keyboard && {keyboard}),
  });
  await page.goto(url.href);
  try {
    await page.waitForFunction(() => window.sidelight, null, {timeout: LOAD_TIMEOUT_MS});
  } catch (error) {
    await closePhonePage(page);
    throw error;
  }
  return page;
}

/** Closes the page, and throws if it had an uncaught exception or an unhandled rejection. */
export async function closePhonePage(page) {
  const pageErrors = await page.pageErrors();
  await page.close();
  if (pageErrors.length > 0) {
    throw new Error(`Uncaught in the page:\n${pageErrors.map(error => error.stack).join('\n')}`);
  }
}
