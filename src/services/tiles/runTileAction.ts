import {type DeviceErrorCode, getErrorCode} from '../../device/DeviceError';
import type {Capability} from '../../domain/capability';
import type {PermissionKey} from '../../domain/permission';
import {SYSTEM_PAGES, type SystemPage} from '../../domain/systemPages';
import {TILE_CATALOG} from '../../domain/tileCatalog';
import type {TileKey} from '../../domain/tileKeys';
import {openActivity, openApp} from '../leavePanel';
import type {Notice} from '../notice';
import type {Runtime} from '../runtime';

export type TileAction = () => Promise<Notice | void>;

function describeFailure(key: TileKey, code: DeviceErrorCode): Notice {
  const {label} = TILE_CATALOG[key];
  switch (code) {
    case 'unsupported':
      return {message: `${label} isn't supported on this phone.`, shortMessage: 'Not supported'};
    case 'permission':
      return {
        message: `Android didn't allow Sidelight to use ${label}.`,
        shortMessage: 'Not allowed',
      };
    case 'unavailable':
      return {message: `${label} isn't responding. Try again.`, shortMessage: 'No response'};
  }
}

export function createSettingsAction(runtime: Runtime, page: SystemPage): Notice['action'] {
  return {label: 'Settings', run: () => openActivity(runtime, SYSTEM_PAGES[page])};
}

export function explainPermission(runtime: Runtime, key: PermissionKey): Promise<void> {
  return openApp(runtime, `permission:${key}`);
}

/** For a write that Android accepted, but whose read-back shows no change. */
export function describeIgnoredWrite(runtime: Runtime, key: TileKey): Notice {
  const {label, settingsPage = 'main'} = TILE_CATALOG[key];
  return {
    message: `Your phone didn't accept the change to ${label}.`,
    shortMessage: 'Phone refused',
    action: createSettingsAction(runtime, settingsPage),
  };
}

/** Runs `action` and turns its failure into a notice. Never rejects. */
export async function reportTileFailure(
  runtime: Runtime,
  key: TileKey,
  action: TileAction,
): Promise<Notice | void> {
  try {
    return await action();
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'permission') {
      // Android does not announce every revocation. The re-read puts the lock on the tile.
      await runtime.mirrors.permissions.refresh();
    }
    return describeFailure(key, code);
  }
}

/** Runs `action` if the tile can act directly, and otherwise does what its badge says. */
export function runTileAction(
  runtime: Runtime,
  {key, mode, needsPermission}: Capability,
  action: TileAction,
): Promise<Notice | void> {
  const {systemPanel} = TILE_CATALOG[key];
  return reportTileFailure(runtime, key, async () => {
    if (mode === 'unsupported') {
      return describeFailure(key, 'unsupported');
    }
    if (needsPermission) {
      return explainPermission(runtime, needsPermission);
    }
    if (mode === 'system_panel' && systemPanel) {
      return openActivity(runtime, SYSTEM_PAGES[systemPanel.page]);
    }
    return action();
  });
}

/** Opens the tile's page in the system settings, or their first page when the phone lacks it. */
export function openTileSettings(runtime: Runtime, key: TileKey): Promise<Notice | void> {
  const {settingsPage = 'main'} = TILE_CATALOG[key];
  return reportTileFailure(runtime, key, () =>
    openActivity(runtime, [...SYSTEM_PAGES[settingsPage], ...SYSTEM_PAGES.main]),
  );
}
