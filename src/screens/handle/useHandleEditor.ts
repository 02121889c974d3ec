import {useEffect, useState} from 'react';
import type {HandleConfig} from '../../domain/handle';
import {useData, useRuntime} from '../../services/hooks';
import {ignoreFailure} from '../../services/ignoreFailure';
import {showHandle} from '../../services/panelService';
import {useDeviceAction} from '../shared/useDeviceAction';
import {useSaveAction} from '../shared/useSaveAction';

export interface HandleEditor {
  /** The stored settings, with the value of a drag in progress. */
  config: HandleConfig;
  /** Applies `changes` to the real handle without storing them. */
  preview(changes: Partial<HandleConfig>): void;
  /** Ends the preview. When it returns false, the handle is back at the stored settings. */
  save(changes: Partial<HandleConfig>): boolean;
}

export function useHandleEditor(): HandleEditor {
  const runtime = useRuntime();
  const {dataStore} = runtime;
  const runSave = useSaveAction();
  const runDeviceAction = useDeviceAction();
  const storedConfig = useData(data => data.handle);
  const [draft, setDraft] = useState<Partial<HandleConfig>>({});

  // Back during a drag leaves the screen without a release.
  useEffect(
    () => () => ignoreFailure(showHandle(runtime, runtime.dataStore.getState().handle)),
    [runtime],
  );

  function preview(changes: Partial<HandleConfig>) {
    setDraft(changes);
    ignoreFailure(showHandle(runtime, {...dataStore.getState().handle, ...changes}));
  }

  function save(changes: Partial<HandleConfig>) {
    setDraft({});
    const handle = {...dataStore.getState().handle, ...changes};
    const isSaved = runSave(() => dataStore.commit({handle}));
    runDeviceAction(
      showHandle(runtime, dataStore.getState().handle),
      "Android didn't update the handle. Try again.",
    );
    return isSaved;
  }

  return {config: {...storedConfig, ...draft}, preview, save};
}
