import {memo} from 'react';
import type {TileSize} from '../../domain/layout';
import {
  isKeyOf,
  SHORTCUT_KEYS,
  SLIDER_KEYS,
  SYSTEM_ACTION_KEYS,
  type TileKey,
  TOGGLE_KEYS,
} from '../../domain/tileKeys';
import {FlashlightTile} from './flashlight/FlashlightTile';
import {MusicTile} from './music/MusicTile';
import {RecorderTile} from './recorder/RecorderTile';
import {AppTile} from './shortcut/AppTile';
import {ScannerTile} from './shortcut/ScannerTile';
import {ShortcutTile} from './shortcut/ShortcutTile';
import {SystemActionTile} from './shortcut/SystemActionTile';
import {SliderTile} from './slider/SliderTile';
import {ToggleTile} from './ToggleTile';
import {BatteryWidget} from './widget/BatteryWidget';
import {CalendarWidget} from './widget/CalendarWidget';
import {ClockWidget} from './widget/ClockWidget';

interface TileProps {
  tileKey: TileKey;
  size: TileSize;
  packageName: string | null;
}

/** Any tile. It fills its parent, whose size comes from `getSpanSize`. */
export const Tile = memo(function AnyTile({tileKey, size, packageName}: TileProps) {
  if (tileKey === 'flashlight') {
    return <FlashlightTile size={size} />;
  }
  if (isKeyOf(TOGGLE_KEYS, tileKey)) {
    return <ToggleTile tileKey={tileKey} size={size} />;
  }
  if (isKeyOf(SLIDER_KEYS, tileKey)) {
    return <SliderTile tileKey={tileKey} size={size} />;
  }
  if (isKeyOf(SYSTEM_ACTION_KEYS, tileKey)) {
    return <SystemActionTile tileKey={tileKey} size={size} />;
  }
  if (isKeyOf(SHORTCUT_KEYS, tileKey)) {
    return <ShortcutTile tileKey={tileKey} size={size} />;
  }
  switch (tileKey) {
    case 'recorder':
      return <RecorderTile size={size} />;
    case 'qr_scanner':
      return <ScannerTile size={size} />;
    case 'app':
      return packageName === null ? null : <AppTile packageName={packageName} size={size} />;
    case 'music':
      return <MusicTile size={size} />;
    case 'clock':
      return <ClockWidget size={size} />;
    case 'calendar':
      return <CalendarWidget size={size} />;
    case 'battery':
      return <BatteryWidget size={size} />;
  }
});
