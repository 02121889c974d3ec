import {changeSettings} from '../../scripts/panelSteps.mjs';
import {getCenter, getPanelWindow, openPanel, waitForAnimations} from './support/actions.mjs';
import {openLayoutEditor} from './support/layoutEditor.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

/** A jump passes through at most its start, its end and one value before layout. */
const MAX_JUMP_TRANSFORM_COUNT = 3;

/** Activates a control without pressing it down, so that its press feedback does not count. */
function activateControl(scope, role, name) {
  return scope.getByRole(role, {name}).dispatchEvent('click');
}

/** Whether a view of the app or the panel passes through many transforms during `act`. */
async function detectMovement(page, act) {
  await waitForAnimations(page);
  const transformsByView = await page.evaluateHandle(() => {
    const transforms = new Map();
    new MutationObserver(records => {
      for (const {target} of records) {
        if (target.closest('.app-window, .panel-window')) {
          transforms.set(target, (transforms.get(target) ?? new Set()).add(target.style.transform));
        }
      }
    }).observe(document.body, {subtree: true, attributeFilter: ['style']});
    return transforms;
  });
  await act(page);
  await waitForAnimations(page);
  return transformsByView.evaluate(
    (transforms, maxCount) => [...transforms.values()].some(({size}) => size > maxCount),
    MAX_JUMP_TRANSFORM_COUNT,
  );
}

const openProfileChooser = page => activateControl(page, 'button', /profile/);

const MOVEMENTS = [
  ...['slide', 'zoom', 'bounce'].map(openAnimation => ({
    name: `the panel's ${openAnimation}`,
    arrange: page => changeSettings(page, {openAnimation}),
    act: openPanel,
  })),
  {
    name: 'a sheet in the panel',
    arrange: openPanel,
    act: page => activateControl(getPanelWindow(page), 'button', /^Music/),
  },
  {
    name: 'a pressed button',
    arrange: page => page.getByRole('button', {name: 'Open panel'}).hover(),
    act: page => page.mouse.down(),
  },
  {name: 'the tab bar', act: page => activateControl(page, 'tab', 'Profiles')},
  {name: 'a switch', act: page => activateControl(page, 'switch', 'Control panel')},
  {name: 'a sheet in the app', act: openProfileChooser},
  {
    name: 'a sheet that is released after a short drag',
    async arrange(page) {
      await openProfileChooser(page);
      await waitForAnimations(page);
      const {x, y} = await getCenter(page.getByRole('dialog').getByRole('heading'));
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x, y + 60, {steps: 5});
      await waitForAnimations(page);
      await page.mouse.move(x, y + 61);
    },
    act: page => page.mouse.up(),
  },
  {
    name: 'a grid change in the layout editor',
    arrange: openLayoutEditor,
    act: page => activateControl(page, 'radio', '5 columns'),
  },
  {
    name: "the layout editor's animation preview",
    async arrange(page) {
      await openLayoutEditor(page);
      await activateControl(page, 'button', 'Position & animation');
    },
    act: page => activateControl(page, 'radio', 'Bounce'),
  },
];

describe.each(MOVEMENTS)('$name', ({arrange, act}) => {
  async function detectMovementWith(reducedMotion) {
    const page = await openPhone({scenario: 'ready', reducedMotion});
    await arrange?.(page);
    return detectMovement(page, act);
  }

  test('moves by default', async () => {
    expect(await detectMovementWith('no-preference')).toBe(true);
  });

  test('does not move with reduced motion', async () => {
    expect(await detectMovementWith('reduce')).toBe(false);
  });
});
