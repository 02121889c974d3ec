export const MIN_TARGET_SIZE = 48;

const APP_WINDOWS = ':is(.app-window, .panel-window)';
const CONTROL_ROLES = 'button checkbox link radio searchbox slider switch tab textbox'.split(' ');
// react-native-web gives every pressable a `tabindex`, with or without a role.
export const CONTROLS = `:is(button, input, textarea, [tabindex="0"], ${CONTROL_ROLES.map(role => `[role="${role}"]`)})`;

/** Describes each control of the app and the panel that a screen reader can reach. */
function listControls(page) {
  return page.locator(`${APP_WINDOWS} ${CONTROLS}`).evaluateAll(elements =>
    elements
      .filter(element => element.checkVisibility())
      .filter(element => !element.closest('[aria-hidden="true"], [inert]'))
      .map(element => {
        const {width, height} = element.getBoundingClientRect();
        return {
          hasRole: element.matches('[role], button, input, textarea'),
          label: element.ariaLabel?.trim() ?? '',
          html: element.outerHTML.slice(0, 120),
          width: Math.round(width),
          height: Math.round(height),
        };
      }),
  );
}

/** One message for each missing role, missing label and small target on the page. */
export async function findControlDefects(page) {
  const controls = await listControls(page);
  return controls.flatMap(({hasRole, label, html, width, height}) =>
    [
      !hasRole && `No role: ${label || html}`,
      !label && `No label: ${html}`,
      Math.min(width, height) < MIN_TARGET_SIZE && `${width}x${height} dp: ${label || html}`,
    ].filter(Boolean),
  );
}

/** Text that the user or another app supplies. It has any length, so it may end in an ellipsis. */
function listExternalTexts(page) {
  return page.evaluate(() => {
    const {phone, runtime} = window.sidelight;
    return [
      ...phone.media.getSessions().flatMap(({title, artist, appName}) => [title, artist, appName]),
      ...runtime.dataStore.getState().profiles.map(({name}) => name),
    ];
  });
}

/** The panel's own labels that are cut off or end in an ellipsis. */
export async function findClippedPanelLabels(page) {
  const externalTexts = await listExternalTexts(page);
  // react-native-web gives every Text a `dir`.
  const clippedTexts = await page
    .locator('.panel-window [dir="auto"]')
    .evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth)
        .map(element => element.textContent),
    );
  return clippedTexts.filter(text => !externalTexts.includes(text));
}
