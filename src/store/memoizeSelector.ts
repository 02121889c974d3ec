/**
 * Runs `select` again only when a field of the state that it read has changed. A store runs every
 * selector on every change, so without this an open or a slider step would compute every tile.
 */
export function memoizeSelector<State extends object, Selection>(
  select: (state: State) => Selection,
): (state: State) => Selection {
  let cache: {state: State; readKeys: (keyof State)[]; selection: Selection} | undefined;

  return state => {
    const previous = cache;
    if (previous?.readKeys.every(key => state[key] === previous.state[key])) {
      return previous.selection;
    }
    const readKeys: (keyof State)[] = [];
    const observedState = new Proxy(state, {
      get(_target, key: string & keyof State) {
        readKeys.push(key);
        return state[key];
      },
    });
    cache = {state, readKeys, selection: select(observedState)};
    return cache.selection;
  };
}
