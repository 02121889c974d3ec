import isEqual from 'fast-deep-equal';
import {DEFAULT_LAYOUT} from '../defaultLayout';
import type {Layout} from '../layout';
import {packTiles} from '../packTiles';
import {DEFAULT_SETTINGS, type Settings} from '../settings';
import type {UserData} from '../userData';

type EditedData = Pick<UserData, 'layout' | 'settings'>;

/** Everything that the layout editor changes. The tiles are always packed. */
export interface LayoutDraft extends Pick<Settings, 'panelPosition' | 'openAnimation'> {
  layout: Layout;
}

export function createDraft({layout, settings}: EditedData): LayoutDraft {
  return {
    layout: {...layout, tiles: packTiles(layout.tiles, layout)},
    panelPosition: settings.panelPosition,
    openAnimation: settings.openAnimation,
  };
}

export const DEFAULT_DRAFT = createDraft({layout: DEFAULT_LAYOUT, settings: DEFAULT_SETTINGS});

export function applyDraft({layout, ...changes}: LayoutDraft, settings: Settings): EditedData {
  return {layout, settings: {...settings, ...changes}};
}

export const MAX_UNDO_COUNT = 100;

export interface DraftHistory {
  draft: LayoutDraft;
  /** Oldest first. */
  previousDrafts: readonly LayoutDraft[];
}

/** An edit that changes nothing adds no undo step. */
export function recordEdit(history: DraftHistory, draft: LayoutDraft): DraftHistory {
  if (isEqual(draft, history.draft)) {
    return history;
  }
  return {draft, previousDrafts: [...history.previousDrafts, history.draft].slice(-MAX_UNDO_COUNT)};
}

export function undoEdit(history: DraftHistory): DraftHistory {
  const draft = history.previousDrafts.at(-1);
  return draft ? {draft, previousDrafts: history.previousDrafts.slice(0, -1)} : history;
}
