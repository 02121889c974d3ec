import {getAppWindow, getCenter, waitForAnimations} from './actions.mjs';

const EDGE_DISTANCE_PX = 14;

export function pressButton(page, name) {
  return getAppWindow(page).getByRole('button', {name, exact: true}).click();
}

export async function openLayoutEditor(page) {
  await page.getByRole('button', {name: /^Layout,/}).click();
  await page.getByRole('button', {name: 'Save'}).waitFor();
  await waitForAnimations(page);
}

/** Waits for the sheet to stop, since a click is lost when its target moves during the press. */
export async function openTileGallery(page) {
  await pressButton(page, 'Add tile');
  await waitForAnimations(page);
}

/** A tile of the canvas or a row of the list. Its accessible name goes on with size and page. */
export function getEditorTile(page, label) {
  return getAppWindow(page).getByRole('button', {name: new RegExp(`^${label}, \\d×\\d`)});
}

export function getCanvas(page) {
  return page.getByRole('group', {name: 'Panel canvas'});
}

/** Holds the lifted tile at the right edge until the canvas shows the page with `pageNumber`. */
export async function holdAtEdge(page, pageNumber) {
  const {x, y, width, height} = await getCanvas(page).boundingBox();
  await page.mouse.move(x + width - EDGE_DISTANCE_PX, y + height / 2, {steps: 12});
  await getCanvas(page)
    .getByRole('img', {name: `Page ${pageNumber} of`})
    .waitFor();
}

/** Holds the pointer on a tile of the canvas until it lifts, which adds a spare page. */
export async function liftTile(page, label) {
  const {x, y} = await getCenter(getEditorTile(page, label));
  const pageDots = getCanvas(page).getByRole('img', {name: /^Page/});
  const restingLabel = await pageDots.getAttribute('aria-label');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await pageDots.and(page.locator(`:not([aria-label="${restingLabel}"])`)).waitFor();
}

/** One message for each two targets of the canvas that share more than a rounding error. */
export function findOverlappingTiles(page) {
  return getCanvas(page)
    .getByRole('button')
    .evaluateAll(tiles => {
      function hasOverlap(first, second) {
        const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
        const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
        return Math.min(width, height) > 0.5;
      }
      return tiles.flatMap((tile, index) =>
        tiles
          .slice(index + 1)
          .filter(other => hasOverlap(tile.getBoundingClientRect(), other.getBoundingClientRect()))
          .map(other => `${tile.ariaLabel} overlaps ${other.ariaLabel}`),
      );
    });
}
