import {useEffect, useState} from 'react';
import type {InstalledApp} from '../../device/Apps';
import {useDevice} from '../../device/DeviceContext';
import {toSearchKey} from '../../domain/search';

export interface ListedApp extends InstalledApp {
  searchKey: string;
}

type LoadResult = {status: 'loading' | 'error'} | {status: 'ready'; apps: readonly ListedApp[]};

export type InstalledApps = LoadResult & {reload(): void};

/** Compares search keys, because each `Intl.Collator` comparison on Hermes is a call into Java. */
function sortByLabel(apps: readonly InstalledApp[]): ListedApp[] {
  return apps
    .map(app => ({...app, searchKey: toSearchKey(app.label)}))
    .sort((a, b) => Number(a.searchKey > b.searchKey) - Number(a.searchKey < b.searchKey));
}

/** The installed apps in alphabetical order. The list follows installs and removals. */
export function useInstalledApps(): InstalledApps {
  const {apps} = useDevice();
  const [result, setResult] = useState<LoadResult>({status: 'loading'});
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => apps.subscribe(() => setLoadCount(count => count + 1)), [apps]);

  useEffect(() => {
    let isCurrent = true;
    apps.listApps().then(
      list => isCurrent && setResult({status: 'ready', apps: sortByLabel(list)}),
      () => isCurrent && setResult(last => (last.status === 'ready' ? last : {status: 'error'})),
    );
    return () => {
      isCurrent = false;
    };
  }, [apps, loadCount]);

  function reload() {
    setResult({status: 'loading'});
    setLoadCount(count => count + 1);
  }

  return {...result, reload};
}
