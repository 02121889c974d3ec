import {Keyboard} from 'react-native';

type KeyboardListener = Parameters<typeof Keyboard.addListener>[1];

const FIELD_SELECTOR = '.app-window :is(input:not([type="range"]), textarea)';

/** About Gboard's, with its suggestion strip and the navigation bar. */
function getKeyboardHeight(): number {
  return innerWidth > innerHeight ? 190 : Math.min(310, Math.round(innerHeight * 0.45));
}

/** As Android's ScrollView does when it shrinks. `scrollIntoView` would move clipped views too. */
function revealField(field: Element) {
  let scrollView = field.parentElement;
  while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') {
    scrollView = scrollView.parentElement;
  }
  const overflow =
    field.getBoundingClientRect().bottom - (scrollView?.getBoundingClientRect().bottom ?? 0);
  scrollView?.scrollBy(0, Math.max(0, overflow));
}

/**
 * Implements the on-screen keyboard, which react-native-web leaves out: while a text field has the
 * focus, it covers the bottom of the window (see phone.css) and `Keyboard` reports it.
 */
export function installKeyboard() {
  const listeners = new Map<KeyboardListener, string>();
  Keyboard.addListener = (eventName, listener) => {
    listeners.set(listener, eventName);
    return {remove: () => listeners.delete(listener)};
  };
  let focusedField: Element | null = null;

  // A field that unmounts sends no `focusout`, so each frame compares the focus.
  function syncKeyboard() {
    requestAnimationFrame(syncKeyboard);
    const field = document.activeElement?.closest(FIELD_SELECTOR) ?? null;
    if (field === focusedField) {
      return;
    }
    focusedField = field;
    const height = field ? getKeyboardHeight() : 0;
    document.documentElement.style.setProperty('--keyboard-height', `${height}px`);
    const endCoordinates = {screenX: 0, screenY: innerHeight - height, width: innerWidth, height};
    listeners.forEach((eventName, listener) => {
      if (eventName === (field ? 'keyboardDidShow' : 'keyboardDidHide')) {
        listener({duration: 0, easing: 'keyboard', endCoordinates});
      }
    });
    if (field) {
      requestAnimationFrame(() => revealField(field));
    }
  }
  syncKeyboard();
}
