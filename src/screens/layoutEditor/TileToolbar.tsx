import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {getTileSize, TILE_SIZES} from '../../domain/layout';
import {formatTileSize} from '../../domain/layoutEditing/describeLayout';
import {removeTile, resizeTile} from '../../domain/layoutEditing/editLayout';
import {SPACING} from '../../theme/dimensions';
import type {LayoutEditor} from './useLayoutEditor';

const SIZE_OPTIONS = TILE_SIZES.map(size => ({value: size, title: formatTileSize(size)}));

interface TileToolbarProps {
  editor: LayoutEditor;
  onAddTile(): void;
  onEditOpening(): void;
}

/** Has the same height with and without a selection, so that selecting never rescales the canvas. */
export function TileToolbar({editor, onAddTile, onEditOpening}: TileToolbarProps) {
  const {layout, selectedTile: tile} = editor;

  if (!tile) {
    return (
      <View style={styles.toolbar}>
        <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.caption}>
          {layout.tiles.length > 0 ? 'Hold a tile to move it. Tap to resize or remove.' : ' '}
        </Text>
        <View style={[styles.controls, styles.buttons]}>
          <Button
            title="Position & animation"
            isCompact
            onPress={onEditOpening}
            style={styles.wide}
          />
          <Button title="Add" label="Add tile" icon="plus" isCompact onPress={onAddTile} />
        </View>
      </View>
    );
  }

  const name = editor.getTileName(tile);
  return (
    <View style={styles.toolbar}>
      <Text variant="caption" numberOfLines={1} style={[styles.caption, styles.name]}>
        {name}
      </Text>
      <View style={styles.controls}>
        <View style={styles.sizes}>
          <SegmentedControl
            label={`Size of ${name}`}
            options={SIZE_OPTIONS}
            value={getTileSize(tile)}
            onChange={size => editor.editTile(tile.id, resizeTile(layout, tile.id, size))}
          />
        </View>
        <IconButton
          icon="trash-2"
          label={`Remove ${name}`}
          variant="tonal"
          onPress={() => editor.editDraft({layout: removeTile(layout, tile.id)}, `${name} removed`)}
        />
        <IconButton
          icon="check"
          label={`Done with ${name}`}
          variant="tonal"
          onPress={() => editor.selectTile(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {gap: SPACING.xs},
  caption: {textAlign: 'center'},
  name: {fontWeight: '600'},
  controls: {flexDirection: 'row', alignItems: 'center'},
  buttons: {gap: SPACING.sm},
  wide: {flex: 1},
  sizes: {flex: 1, marginRight: SPACING.xs},
});
