import {BackHandler} from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const HEADER_BUTTON_SELECTOR = '.app-window :is([aria-label="Back"], [aria-label="Close"])';

/** React Navigation ignores BackHandler in a browser, so the screen's own button stands in. */
function clickHeaderButton(): boolean {
  const button = [...document.querySelectorAll<HTMLElement>(HEADER_BUTTON_SELECTOR)].findLast(
    element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  button?.click();
  return button !== undefined;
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
    return [...listeners].reverse().some(listener => listener(event)) || clickHeaderButton();
  };
}
