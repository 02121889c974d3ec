import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TileSize} from '../../domain/layout';
import {TILE_CATALOG} from '../../domain/tileCatalog';
import type {TileStatus} from '../../services/tiles/tileStatus';
import {usePanelStyle} from '../PanelStyleContext';
import {PanelPressable} from '../parts/PanelPressable';
import {PanelText} from '../parts/PanelText';
import {getCardStyle} from '../parts/surfaceStyles';
import {type Badge, getBadge, TileBadge} from '../parts/TileBadge';
import {describeTile, getCardLabel, getCardTitleVariant, getShortLabel} from './tileLabels';
import {TileIcon} from './TileIcon';
import {useTileSettings} from './useTileSettings';

interface ButtonTileProps {
  status: TileStatus;
  size: TileSize;
  onPress(): void;
  /** Each of these replaces what the catalog or `status` gives. */
  onLongPress?(): void;
  label?: string;
  badge?: Badge;
  renderIcon?(size: number): ReactNode;
}

/** A tile that is one button: a shape with a label below at 1×1, and a card at the other sizes. */
export function ButtonTile({status, size, onPress, renderIcon, ...overrides}: ButtonTileProps) {
  const style = usePanelStyle();
  const {metrics} = style;
  const openSettings = useTileSettings(status.key);
  const {label, badge = getBadge(status), onLongPress = openSettings} = overrides;
  const pressProps = {
    label: describeTile(label ?? TILE_CATALOG[status.key].label, status.statusText, badge),
    onPress,
    onLongPress,
  };

  if (size === '1x1') {
    return (
      <PanelPressable
        {...pressProps}
        pressedScale={0.92}
        style={[styles.small, {marginHorizontal: -metrics.gap / 2}]}
      >
        <TileIcon status={status} size={size} renderIcon={renderIcon} />
        <PanelText variant="label" style={styles.smallLabel}>
          {label ?? getShortLabel(status.key)}
        </PanelText>
        <TileBadge badge={badge} />
      </PanelPressable>
    );
  }

  const isLarge = size === '2x2';
  const cardLabel = label ?? getCardLabel(status.key, size);
  return (
    <PanelPressable
      {...pressProps}
      style={[getCardStyle(style), isLarge ? styles.large : styles.wide]}
    >
      <TileIcon status={status} size={size} renderIcon={renderIcon} />
      <View style={isLarge ? styles.largeText : styles.wideText}>
        <PanelText
          variant={isLarge ? 'heading' : getCardTitleVariant(metrics.isCompact)}
          numberOfLines={isLarge ? 2 : 1}
        >
          {cardLabel}
        </PanelText>
        {status.statusText !== '' && (
          <PanelText variant="body" isSecondary isTabular numberOfLines={2}>
            {status.statusText}
          </PanelText>
        )}
        <TileBadge badge={badge} />
      </View>
    </PanelPressable>
  );
}

const styles = StyleSheet.create({
  small: {flex: 1, alignItems: 'center'},
  smallLabel: {marginTop: 4, letterSpacing: -0.1},
  wide: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 4},
  wideText: {flex: 1, gap: 1},
  large: {justifyContent: 'space-between'},
  largeText: {gap: 2, padding: 2},
});
