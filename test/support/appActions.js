import {screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {runAndSettle} from './startPhone';

/** Presses the control and lets device events and animations play out. */
export async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, {name}));
  await runAndSettle();
}

export const pressButton = name => pressControl('button', name);

/**
 * Call it before rendering. Returns a function that presses the system's Back, which Android
 * offers to the newest listener first.
 */
export function installBackButton() {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return {remove: () => listeners.splice(listeners.indexOf(listener), 1)};
  });
  return () => runAndSettle(() => listeners.some(listener => listener()));
}
