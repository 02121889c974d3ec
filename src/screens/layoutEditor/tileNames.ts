import type {InstalledApp} from '../../device/Apps';
import type {TilePlacement} from '../../domain/layout';
import {TILE_CATALOG} from '../../domain/tileCatalog';
import type {InstalledApps} from '../appPicker/useInstalledApps';

export function findTileApp(
  {packageName}: TilePlacement,
  installedApps: InstalledApps,
): InstalledApp | undefined {
  return packageName !== null && installedApps.status === 'ready'
    ? installedApps.apps.find(app => app.packageName === packageName)
    : undefined;
}

export function getTileName(tile: TilePlacement, installedApps: InstalledApps): string {
  if (tile.packageName === null || installedApps.status !== 'ready') {
    return TILE_CATALOG[tile.key].label;
  }
  return findTileApp(tile, installedApps)?.label ?? 'Uninstalled app';
}
