import type {StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Unsubscribe} from '../device/Observable';

/** Calls `listener` with the selected value now, and again whenever it changes (shallowly). */
export function subscribeToSelection<State, Selection>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Selection,
  listener: (selection: Selection) => void,
): Unsubscribe {
  let lastSelection = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const selection = select(store.getState());
    if (!shallow(selection, lastSelection)) {
      lastSelection = selection;
      listener(selection);
    }
  });
  listener(lastSelection);
  return unsubscribe;
}
