import {StyleSheet, View} from 'react-native';
import {Deferred} from '../../../components/Deferred';
import {Icon} from '../../../components/Icon';
import {PressTarget} from '../../../components/PressTarget';
import {SectionTitle} from '../../../components/SectionTitle';
import type {TilePlacement} from '../../../domain/layout';
import {findTile} from '../../../domain/layoutEditing/editLayout';
import type {TileSection} from '../../../domain/layoutEditing/tileGallery';
import {packTiles} from '../../../domain/packTiles';
import {PanelBackground} from '../../../panel/PanelBackground';
import {getSpanSize, getTileFrame} from '../../../panel/panelMetrics';
import {usePanelStyle} from '../../../panel/PanelStyleContext';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {Backdrop} from '../Backdrop';
import {TileFace} from '../TileFace';
import type {LayoutEditor} from '../useLayoutEditor';

interface GallerySectionProps extends TileSection {
  editor: LayoutEditor;
  onPressTile(tile: TilePlacement): void;
}

/** Packs without holes: short tiles fill a row of four columns, or stack beside the tall ones. */
function sortByHeight(tiles: readonly TilePlacement[], gridCols: number): TilePlacement[] {
  return [...tiles].sort((first, second) =>
    gridCols > 4 ? second.h - first.h : first.h - second.h,
  );
}

/** The section's real tiles on a piece of the user's panel. */
export function GallerySection({title, tiles, editor, onPressTile}: GallerySectionProps) {
  const {theme, palette, metrics} = usePanelStyle();
  const packedTiles = packTiles(sortByHeight(tiles, metrics.gridCols), metrics);
  const rowCount = Math.max(...packedTiles.map(tile => tile.row + tile.h));

  function renderTile(tile: TilePlacement) {
    const name = editor.getTileName(tile);
    const isAdded = findTile(editor.layout, tile.id) !== undefined;
    return (
      <PressTarget
        key={tile.id}
        label={isAdded ? `${name}, already added` : `Add ${name}`}
        onPress={() => onPressTile(tile)}
        style={[styles.tile, getTileFrame(tile, metrics)]}
      >
        <TileFace tile={tile} />
        <View style={[styles.mark, {backgroundColor: isAdded ? palette.sheet : palette.accent}]}>
          <Icon
            name={isAdded ? 'check' : 'plus'}
            size={isAdded ? 12 : 15}
            color={isAdded ? palette.secondaryText : palette.onAccent}
          />
        </View>
      </PressTarget>
    );
  }

  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <View style={[styles.surface, {borderRadius: theme.cornerRadius}]}>
        <Backdrop />
        <PanelBackground />
        <View style={{height: getSpanSize({w: 1, h: rowCount}, metrics).height}}>
          <Deferred>{packedTiles.map(renderTile)}</Deferred>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {paddingVertical: SPACING.md, overflow: 'hidden'},
  tile: {position: 'absolute'},
  mark: {
    position: 'absolute',
    top: -6,
    right: -4,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
