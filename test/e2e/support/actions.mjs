import {setTimeout as sleep} from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;
const SWIPE_DISTANCE_PX = 90;
const STABLE_FRAME_COUNT = 8;
const MAX_ANIMATION_FRAME_COUNT = 300;

/** Runs `check` until it stops throwing. At the timeout, its last error is rethrown. */
export async function waitUntil(check, timeoutMs = WAIT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Waits until the fonts are loaded and the DOM stops changing. An endless animation is cut off. */
export function waitForAnimations(page) {
  return page.evaluate(
    async ([requiredFrameCount, maxFrameCount, timeout]) => {
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => (stableFrameCount = 0));
      observer.observe(document.body, {subtree: true, childList: true, attributes: true});
      for (let frame = 0; frame < maxFrameCount && stableFrameCount < requiredFrameCount; frame++) {
        await new Promise(requestAnimationFrame);
        if (stableFrameCount === requiredFrameCount - 1) {
          // A deferred render changes nothing in the DOM until it ends, but it keeps the page busy.
          await new Promise(resolve => requestIdleCallback(resolve, {timeout}));
        }
        stableFrameCount += 1;
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    [STABLE_FRAME_COUNT, MAX_ANIMATION_FRAME_COUNT, WAIT_TIMEOUT_MS],
  );
}

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Presses at `start`, waits `holdMs` (for a long press), moves to `end` and releases. */
export async function dragPointer(page, start, end, {holdMs = 0} = {}) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await sleep(holdMs);
  await page.mouse.move(end.x, end.y, {steps: 10});
  await page.mouse.up();
}

export function getHandle(page) {
  return page.getByRole('button', {name: 'Edge handle'});
}

/** The panel's overlay window. Role queries find it only while it is attached. */
export function getPanelWindow(page) {
  return page.getByRole('region', {name: 'Panel window'});
}

export function getPanel(page) {
  return page.getByRole('dialog', {name: 'Control panel'});
}

export function getSystemPage(page) {
  return page.getByRole('region', {name: 'System page'});
}

export function getAppWindow(page) {
  return page.getByRole('region', {name: 'App window'});
}

/** Swipes from the handle toward the middle of the screen. */
export async function swipeHandle(page) {
  const start = await getCenter(getHandle(page));
  const direction = Math.sign(page.viewportSize().width / 2 - start.x);
  await dragPointer(page, start, {x: start.x + direction * SWIPE_DISTANCE_PX, y: start.y});
}

export async function openPanel(page) {
  await swipeHandle(page);
  await getPanelWindow(page).waitFor();
  await waitForAnimations(page);
}

export function pressBack(page) {
  return page.keyboard.press('Escape');
}

export function pressHome(page) {
  return page.getByRole('button', {name: 'Gesture bar'}).click();
}

/** Goes to the launcher and taps the icon of the app named `label`. */
export async function launchApp(page, label) {
  await pressHome(page);
  const launcher = page.getByRole('region', {name: 'Launcher'});
  await launcher.getByRole('button', {name: label, exact: true}).click();
}

export function openShade(page) {
  return page.getByRole('button', {name: 'Status bar'}).click();
}
