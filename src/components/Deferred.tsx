import {type ReactNode, useDeferredValue} from 'react';

/** Mounts `children` in a background render, so that the screen around them appears first. */
export function Deferred({children}: {children: ReactNode}) {
  return useDeferredValue(true, false) ? children : null;
}
