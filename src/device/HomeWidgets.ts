import type {LaunchTarget} from '../domain/launchTarget';
import type {Observable} from './Observable';

export const MINI_PANEL_KEYS = ['flashlight', 'dnd', 'rotation', 'ring_mode'] as const;
export type MiniPanelKey = (typeof MINI_PANEL_KEYS)[number];

export type HomeWidgetKind = 'openPanel' | 'miniPanel';

export interface MiniPanelCell {
  key: MiniPanelKey;
  icon: 'flashlight' | 'moon' | 'rotate-cw' | 'bell' | 'bell-off' | 'vibrate' | 'lock';
  label: string;
  statusText: string;
  isActive: boolean;
  /** When set, a tap opens the app there and starts no headless task. */
  launchTarget: LaunchTarget | null;
}

/** Colors are opaque `#RRGGBB`. */
export interface HomeWidgetContent {
  colors: {background: string; tile: string; text: string; accent: string; onAccent: string};
  cells: MiniPanelCell[];
}

export interface HomeWidgetsState {
  /** The widgets of both kinds that are on the home screen. */
  widgetCount: number;
  canPinWidget: boolean;
  /** True from API 33. Before that the user adds the tile by editing Quick Settings. */
  canRequestTile: boolean;
}

/** The home-screen widgets and the Quick Settings tile. */
export interface HomeWidgets extends Observable<HomeWidgetsState> {
  /** Android keeps the content and redraws from it without JavaScript. */
  setContent(content: HomeWidgetContent): Promise<void>;
  /** Resolves once the launcher's prompt is requested; Android does not report a refusal. */
  requestPinWidget(kind: HomeWidgetKind): Promise<void>;
  /** Waits for the user. */
  requestAddTile(): Promise<'added' | 'alreadyAdded' | 'declined'>;
}
