import {useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {UserData} from '../domain/userData';
import type {DeviceSnapshot} from '../store/deviceStore';
import {memoizeSelector} from '../store/memoizeSelector';
import type {Runtime} from './runtime';
import {RuntimeContext} from './RuntimeProvider';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside a RuntimeProvider');
  }
  return runtime;
}

/** Selects from the stored data. The component renders when the selection changes shallowly. */
export function useData<Selection>(select: (data: UserData) => Selection): Selection {
  return useStore(useRuntime().dataStore, useShallow(select));
}

/** Selects from the phone's state. The component renders when the selection changes shallowly. */
export function useDeviceState<Selection>(
  select: (snapshot: DeviceSnapshot) => Selection,
): Selection {
  return useStore(useRuntime().visibleDeviceStore, memoizeSelector(useShallow(select)));
}
