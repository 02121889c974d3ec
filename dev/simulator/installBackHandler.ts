import {BackHandler} from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const HEADER_BUTTON_SELECTOR = '.app-window :is([aria-label="Back"], [aria-label="Close"])';
const UNSELECTED_HOME_TAB_SELECTOR = '[role="tab"][aria-label="Home"]:not([aria-selected="true"])';

/** React Navigation ignores BackHandler in a browser, so a control with the same effect stands in. */
function clickControl(selector: string): boolean {
  const control = [...document.querySelectorAll<HTMLElement>(selector)].findLast(
    element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  control?.click();
  return control !== undefined;
}

/**
 * Implements BackHandler, which react-native-web leaves empty. The returned function sends Back to
 * the app, newest listener first, and reports whether the app consumed it.
 */
export function installBackHandler(): () => boolean {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  return () => {
    const event = {type: 'hardwareBackPress', timeStamp: performance.now()};
    return (
      [...listeners].reverse().some(listener => listener(event)) ||
      clickControl(HEADER_BUTTON_SELECTOR) ||
      clickControl(UNSELECTED_HOME_TAB_SELECTOR)
    );
  };
}
