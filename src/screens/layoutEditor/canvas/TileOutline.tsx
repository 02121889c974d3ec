import {StyleSheet, View} from 'react-native';
import type {TilePlacement} from '../../../domain/layout';
import {usePanelStyle} from '../../../panel/PanelStyleContext';

const OUTSET = 4;
/** A 1×1 tile's badge reaches its bottom corners, which a larger radius would cut. */
const MAX_SMALL_TILE_RADIUS = 12;

interface TileOutlineProps {
  tile: TilePlacement;
  isDashed?: boolean;
  /** Opaque and with a shadow, for a tile that floats above others. */
  isRaised?: boolean;
}

/** Surrounds the tile that fills its parent. */
export function TileOutline({tile, isDashed = false, isRaised = false}: TileOutlineProps) {
  const {palette, cardRadius} = usePanelStyle();
  const radius = tile.w === 1 ? Math.min(cardRadius, MAX_SMALL_TILE_RADIUS) : cardRadius;

  return (
    <View
      style={[
        styles.outline,
        {borderColor: palette.text, borderRadius: radius + OUTSET},
        isDashed && styles.dashed,
        isRaised && [styles.raised, {backgroundColor: palette.sheet}],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  outline: {position: 'absolute', inset: -OUTSET, borderWidth: 2, pointerEvents: 'none'},
  dashed: {inset: 0, borderStyle: 'dashed', opacity: 0.55},
  raised: {boxShadow: '0 12px 28px rgba(0, 0, 0, 0.45)'},
});
