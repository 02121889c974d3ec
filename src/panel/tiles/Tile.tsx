import {memo} from 'react';
import type {TileSize} from '../../domain/layout';
import {isKeyOf, SLIDER_KEYS, type TileKey, TOGGLE_KEYS} from '../../domain/tileKeys';
import {FlashlightTile} from './flashlight/FlashlightTile';
import {MusicTile} from './music/MusicTile';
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
export const Tile = memo(function AnyTile({tileKey, size}: TileProps) {
  if (tileKey === 'flashlight') {
    return <FlashlightTile size={size} />;
  }
  if (isKeyOf(TOGGLE_KEYS, tileKey)) {
    return <ToggleTile tileKey={tileKey} size={size} />;
  }
  if (isKeyOf(SLIDER_KEYS, tileKey)) {
    return <SliderTile tileKey={tileKey} size={size} />;
  }
  switch (tileKey) {
    case 'music':
      return <MusicTile size={size} />;
    case 'clock':
      return <ClockWidget size={size} />;
    case 'calendar':
      return <CalendarWidget size={size} />;
    case 'battery':
      return <BatteryWidget size={size} />;
  }
  return null;
});
