import {
  dragPointer,
  getCenter,
  getHandle,
  getPanel,
  getPanelWindow,
  launchApp,
  openPanel,
  pressBack,
  pressHome,
  waitForAnimations,
  waitUntil,
} from './support/actions.mjs';
import {setUpPhones} from './support/setUpPhones.mjs';

const openPhone = setUpPhones();

// Tall enough that the three positions are far apart.
const VIEWPORT = {width: 412, height: 915};
const MAX_EDGE_GAP_PX = 48;

async function openOtherApp(settings = {}) {
  const page = await openPhone({scenario: 'ready', viewport: VIEWPORT});
  await page.evaluate(
    changes => window.sidelight.runtime.dataStore.updateSettings(changes),
    settings,
  );
  await launchApp(page, 'Messages');
  return page;
}

async function measureGaps(page) {
  const {y, height} = await getPanel(page).boundingBox();
  return {top: y, bottom: VIEWPORT.height - y - height};
}

/** Opens the panel and reports which of its properties the entrance changed. */
async function recordEntrance(page) {
  const closedPanel = page.getByRole('dialog', {name: 'Control panel', includeHidden: true});
  const frames = await closedPanel.evaluateHandle(panel => {
    const samples = [];
    function addSample() {
      const {opacity, transform} = getComputedStyle(panel);
      const {a: scale, f: offsetY} = new DOMMatrix(transform);
      samples.push({opacity, scale, offsetY});
    }
    addSample();
    new MutationObserver(addSample).observe(panel, {attributeFilter: ['style']});
    return samples;
  });
  await openPanel(page);
  const samples = await frames.jsonValue();
  return ['opacity', 'scale', 'offsetY'].filter(name =>
    samples.some(sample => sample[name] !== samples[0][name]),
  );
}

describe('a swipe from the handle', () => {
  test('opens the panel from the right edge, over another app', async () => {
    const page = await openOtherApp();
    const handle = await getHandle(page).boundingBox();

    await openPanel(page);

    expect(handle.x + handle.width).toBe(VIEWPORT.width);
    expect(await getPanel(page).isVisible()).toBe(true);
  });

  test('does not open the panel when it runs along the edge', async () => {
    const page = await openOtherApp();
    const start = await getCenter(getHandle(page));

    await dragPointer(page, start, {x: start.x, y: start.y + 120});
    await waitForAnimations(page);

    expect(await getPanelWindow(page).count()).toBe(0);
  });

  test.each(['top', 'bottom'])('opens the panel at the %s', async panelPosition => {
    const page = await openOtherApp({panelPosition});

    await openPanel(page);

    expect((await measureGaps(page))[panelPosition]).toBeLessThan(MAX_EDGE_GAP_PX);
  });

  test('opens the panel at the center', async () => {
    const page = await openOtherApp({panelPosition: 'center'});

    await openPanel(page);

    const {top, bottom} = await measureGaps(page);
    expect(Math.abs(top - bottom)).toBeLessThan(MAX_EDGE_GAP_PX);
  });

  test.each([
    ['fade', ['opacity']],
    ['slide', ['opacity', 'offsetY']],
    ['zoom', ['opacity', 'scale']],
    ['bounce', ['opacity', 'scale', 'offsetY']],
  ])('plays the %s animation', async (openAnimation, expectedProperties) => {
    const page = await openOtherApp({openAnimation});

    expect(await recordEntrance(page)).toEqual(expectedProperties);
  });
});

describe('the open panel', () => {
  test.each(['top', 'center', 'bottom'])(
    'reports the bounds that it has at the %s',
    async panelPosition => {
      const page = await openOtherApp({panelPosition});

      await openPanel(page);

      const drawn = await getPanel(page).boundingBox();
      const reported = await page.evaluate(() => window.sidelight.phone.overlay.getPanelBounds());
      const differences = Object.keys(drawn).map(name => Math.abs(drawn[name] - reported[name]));
      expect(Math.max(...differences)).toBeLessThanOrEqual(1);
    },
  );

  test.each([
    ['a tap outside it', page => page.mouse.click(VIEWPORT.width / 2, 60)],
    ['Back', pressBack],
    ['Home', pressHome],
  ])('closes on %s', async (_name, close) => {
    const page = await openOtherApp();
    await openPanel(page);

    await close(page);

    await waitUntil(async () => expect(await getPanelWindow(page).count()).toBe(0));
  });
});
