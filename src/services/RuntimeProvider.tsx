import {createContext, type PropsWithChildren} from 'react';
import {DeviceContext} from '../device/DeviceContext';
import type {Runtime} from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({runtime, children}: PropsWithChildren<{runtime: Runtime}>) {
  return (
    <RuntimeContext value={runtime}>
      <DeviceContext value={runtime.device}>{children}</DeviceContext>
    </RuntimeContext>
  );
}
