import {getAppWindow, getCenter, waitForAnimations} from './actions.mjs';

export function pressButton(page, name) {
  return getAppWindow(page).getByRole('button', {name, exact: true}).click();
}

export async function openLayoutEditor(page) {
  await page.getByRole('button', {name: /^Layout,/}).click();
  await page.getByRole('button', {name: 'Save'}).waitFor();
  await waitForAnimations(page);
}

/** A tile of the canvas or a row of the list. Its accessible name goes on with size and page. */
export function getEditorTile(page, label) {
  return getAppWindow(page).getByRole('button', {name: new RegExp(`^${label}, \\d×\\d`)});
}

export function getPageTab(page) {
  return page.getByRole('button', {name: 'Next page'});
}

/** Holds the pointer on a tile of the canvas until it lifts, which adds a spare page. */
export async function liftTile(page, label) {
  const {x, y} = await getCenter(getEditorTile(page, label));
  const pageDots = page
    .getByRole('group', {name: 'Panel canvas'})
    .getByRole('img', {name: /^Page/});
  const restingLabel = await pageDots.getAttribute('aria-label');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await pageDots.and(page.locator(`:not([aria-label="${restingLabel}"])`)).waitFor();
}
