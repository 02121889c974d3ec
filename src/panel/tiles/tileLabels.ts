import type {TileSize} from '../../domain/layout';
import {TILE_CATALOG} from '../../domain/tileCatalog';
import type {TileKey} from '../../domain/tileKeys';
import type {Badge} from '../parts/TileBadge';

export function getShortLabel(key: TileKey): string {
  const {label, shortLabel} = TILE_CATALOG[key];
  return shortLabel ?? label;
}

export function getCardLabel(key: TileKey, size: TileSize): string {
  return size === '2x2' ? TILE_CATALOG[key].label : getShortLabel(key);
}

export function getCardTitleVariant(isCompact: boolean) {
  return isCompact ? 'label' : 'title';
}

/** The TalkBack label, which is complete at every size: `Wi-Fi, On, Opens panel`. */
export function describeTile(label: string, statusText: string, badge: Badge): string {
  return [label, statusText, badge.text].filter(Boolean).join(', ');
}
