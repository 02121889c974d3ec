import type {Automation} from './automation';
import type {HandleConfig} from './handle';
import type {Layout} from './layout';
import type {Profile} from './profile';
import type {RecorderConfig} from './recorder';
import type {Schedule} from './schedule';
import type {Settings} from './settings';
import type {Theme} from './theme';

/** Everything that the app stores. Each list is ordered by `createdAt`, oldest first. */
export interface UserData {
  settings: Settings;
  handle: HandleConfig;
  recorder: RecorderConfig;
  layout: Layout;
  automation: Automation;
  /** The user's own themes. */
  themes: readonly Theme[];
  /** The user's own profiles, and the built-in ones that the user has edited. */
  profiles: readonly Profile[];
  schedules: readonly Schedule[];
}

export interface ListItem {
  id: string;
  createdAt: string;
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function sortByCreation<Item extends ListItem>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (left, right) => compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id),
  );
}

/** Replaces the item that has the same id, or adds it. */
export function upsertItem<Item extends ListItem>(items: readonly Item[], item: Item): Item[] {
  return [...items.filter(other => other.id !== item.id), item];
}
