import {CONTROLS, MIN_TARGET_SIZE} from './controls.mjs';

/** The touch area of each control in the panel, and the index of the layer that holds it. */
function listPanelTargets(page) {
  return page.locator(`.panel-window ${CONTROLS}`).evaluateAll(elements => {
    const layers = [];

    function measureTarget(element) {
      let {left, top, right, bottom} = element.getBoundingClientRect();
      let ancestor = element.parentElement;
      while (ancestor && !getComputedStyle(ancestor).overflow.includes('auto')) {
        // A slider's input is larger than the container that clips it.
        if (element.role === 'slider' && getComputedStyle(ancestor).overflow === 'hidden') {
          const clip = ancestor.getBoundingClientRect();
          [left, top] = [Math.max(left, clip.left), Math.max(top, clip.top)];
          [right, bottom] = [Math.min(right, clip.right), Math.min(bottom, clip.bottom)];
        }
        ancestor = ancestor.parentElement;
      }
      // A layer is a scroll view, or the notice, which covers the header on purpose.
      const isInNotice = element.parentElement.querySelector('[role="alert"]') !== null;
      const layer = isInNotice ? element.parentElement : ancestor;
      layers.push(layer);
      const layerIndex = layers.indexOf(layer);
      return {label: element.ariaLabel ?? '', left, top, right, bottom, layerIndex};
    }

    return elements
      .filter(element => element.checkVisibility())
      .filter(element => !element.closest('[aria-hidden="true"], [inert]'))
      .map(measureTarget);
  });
}

function measureIntersection(first, second) {
  return {
    width: Math.round(Math.min(first.right, second.right) - Math.max(first.left, second.left)),
    height: Math.round(Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)),
  };
}

/** A slider tile's card takes the long press, so it is a button underneath the tile's controls. */
function isCardOf(card, target) {
  const sliderLabel = target.label === 'Auto brightness' ? 'Brightness' : target.label;
  return card.label.startsWith(`${sliderLabel},`);
}

function findSizeDefects({label, left, top, right, bottom}) {
  const [width, height] = [Math.round(right - left), Math.round(bottom - top)];
  return Math.min(width, height) < MIN_TARGET_SIZE ? [`${width}x${height} dp area: ${label}`] : [];
}

function findOverlaps(target, laterTargets) {
  return laterTargets
    .filter(other => other.layerIndex === target.layerIndex && !isCardOf(target, other))
    .map(other => ({label: other.label, ...measureIntersection(target, other)}))
    .filter(({width, height}) => width > 0 && height > 0)
    .map(({label, width, height}) => `${width}x${height} dp overlap: ${target.label} and ${label}`);
}

/** One message for each touch area in the panel that is too small or overlaps another. */
export async function findPanelTargetDefects(page) {
  const targets = await listPanelTargets(page);
  return targets.flatMap((target, index) => [
    ...findSizeDefects(target),
    ...findOverlaps(target, targets.slice(index + 1)),
  ]);
}
