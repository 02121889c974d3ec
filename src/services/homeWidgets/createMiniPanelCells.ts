import {MINI_PANEL_KEYS, type MiniPanelCell, type MiniPanelKey} from '../../device/HomeWidgets';
import {TILE_CATALOG} from '../../domain/tileCatalog';
import type {DeviceSnapshot} from '../../store/deviceStore';
import {getToggleStatus} from '../tiles/toggles';

/** The icons of the four toggles' states. The widget has a drawable for each. */
const STATE_ICONS = ['flashlight', 'moon', 'rotate-cw', 'bell', 'bell-off', 'vibrate'] as const;

/** Why the last tap on the cell `key` changed nothing. */
export interface TapFailure {
  key: MiniPanelKey;
  statusText: string;
}

function createCell(
  key: MiniPanelKey,
  apiLevel: number,
  snapshot: DeviceSnapshot,
  failure: TapFailure | null,
): MiniPanelCell {
  const {label, shortLabel = label} = TILE_CATALOG[key];
  const status = getToggleStatus(key, apiLevel, snapshot);
  const cell: MiniPanelCell = {
    key,
    icon: STATE_ICONS.find(icon => icon === status.icon) ?? 'lock',
    label: shortLabel,
    statusText: failure?.key === key ? failure.statusText : status.statusText,
    isActive: status.isActive,
    launchTarget: null,
  };
  if (status.mode === 'unsupported') {
    return {...cell, statusText: 'Not supported', isActive: false};
  }
  if (status.needsPermission) {
    const launchTarget = `permission:${status.needsPermission}` as const;
    return {...cell, icon: 'lock', statusText: 'Needs access', isActive: false, launchTarget};
  }
  return cell;
}

export function createMiniPanelCells(
  apiLevel: number,
  snapshot: DeviceSnapshot,
  failure: TapFailure | null = null,
): MiniPanelCell[] {
  return MINI_PANEL_KEYS.map(key => createCell(key, apiLevel, snapshot, failure));
}
