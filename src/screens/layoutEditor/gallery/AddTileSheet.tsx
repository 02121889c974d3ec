import {useState} from 'react';
import {Sheet} from '../../../components/Sheet';
import {createTile} from '../../../domain/defaultLayout';
import {AppPicker} from '../../appPicker/AppPicker';
import type {LayoutEditor} from '../useLayoutEditor';
import {TileGallery} from './TileGallery';
import {useAddTile} from './useAddTile';

export function AddTileSheet({editor, onClose}: {editor: LayoutEditor; onClose(): void}) {
  const [isAppPickerOpen, setIsAppPickerOpen] = useState(false);
  const addTile = useAddTile(editor, onClose);

  return (
    <>
      <Sheet title="Add tile" isFullHeight isOpen={!isAppPickerOpen} onClose={onClose}>
        <TileGallery
          editor={editor}
          onPressTile={addTile}
          onShowAllApps={() => setIsAppPickerOpen(true)}
        />
      </Sheet>
      <Sheet
        title="Add an app"
        isFullHeight
        isOpen={isAppPickerOpen}
        onClose={() => setIsAppPickerOpen(false)}
      >
        <AppPicker
          selectedPackageNames={editor.layout.tiles.flatMap(tile => tile.packageName ?? [])}
          onPressApp={({packageName}) => addTile(createTile('app', {packageName}))}
        />
      </Sheet>
    </>
  );
}
