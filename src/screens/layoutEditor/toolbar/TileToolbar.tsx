import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useBackHandler} from '../../../components/useBackHandler';
import {getTileSize, TILE_SIZES, type TilePlacement} from '../../../domain/layout';
import {formatTileSize} from '../../../domain/layoutEditing/describeLayout';
import {removeTile, resizeTile} from '../../../domain/layoutEditing/editLayout';
import type {LayoutEditor} from '../useLayoutEditor';
import {Toolbar} from './Toolbar';

const SIZE_OPTIONS = TILE_SIZES.map(size => ({value: size, title: formatTileSize(size)}));

interface TileToolbarProps {
  editor: LayoutEditor;
  tile: TilePlacement;
  accessory: ReactNode;
  onAddTile(): void;
}

/** Shown while `tile` is selected. */
export function TileToolbar({editor, tile, accessory, onAddTile}: TileToolbarProps) {
  const {layout} = editor;
  const name = editor.getTileName(tile);
  const clearSelection = () => editor.selectTile(null);
  useBackHandler(clearSelection, useIsFocused());

  return (
    <Toolbar
      caption={name}
      isCaptionEmphasized
      accessory={accessory}
      control={
        <SegmentedControl
          label={`Size of ${name}`}
          options={SIZE_OPTIONS}
          value={getTileSize(tile)}
          onChange={size => editor.editTile(tile.id, resizeTile(layout, tile.id, size))}
        />
      }
      buttons={
        <>
          <IconButton
            icon="trash-2"
            label={`Remove ${name}`}
            variant="tonal"
            onPress={() =>
              editor.editDraft({layout: removeTile(layout, tile.id)}, `${name} removed`)
            }
          />
          <IconButton
            icon="check"
            label={`Done with ${name}`}
            variant="tonal"
            onPress={clearSelection}
          />
          <IconButton icon="plus" label="Add tile" variant="tonal" onPress={onAddTile} />
        </>
      }
    />
  );
}
