import type {Unsubscribe} from './Observable';

export interface InstalledApp {
  packageName: string;
  label: string;
  iconUri: string;
  isGame: boolean;
}

export interface Apps {
  /** Every app with a launcher entry except this one, unsorted. */
  listApps(): Promise<InstalledApp[]>;
  /** Null when the app is not installed. */
  findApp(packageName: string): Promise<InstalledApp | null>;
  /** Fails with `unsupported` when the app is not installed. */
  launchApp(packageName: string): Promise<void>;
  /** Called when an app is installed, updated or removed. */
  subscribe(listener: (packageName: string) => void): Unsubscribe;
}
