import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {SPACING} from '../../../theme/dimensions';
import {GridSelector} from '../GridSelector';
import {useIsNarrowEditor} from '../useIsNarrowEditor';
import type {LayoutEditor} from '../useLayoutEditor';
import {Toolbar} from './Toolbar';

const OPENING_TITLE = 'Position & animation';

interface LayoutToolbarProps {
  editor: LayoutEditor;
  /** Saves a row where the window is short. The buttons shrink to their icons. */
  hasGridSelector: boolean;
  accessory: ReactNode;
  onAddTile(): void;
  onEditOpening(): void;
}

/** Shown while no tile is selected. */
export function LayoutToolbar({
  editor,
  hasGridSelector,
  accessory,
  onAddTile,
  onEditOpening,
}: LayoutToolbarProps) {
  const isNarrow = useIsNarrowEditor();
  const caption =
    editor.layout.tiles.length > 0
      ? 'Hold a tile to move it.\nTap to resize or remove.'
      : 'Add a tile to get started.';

  return hasGridSelector ? (
    <Toolbar
      caption={caption}
      accessory={accessory}
      control={<GridSelector editor={editor} />}
      buttons={
        <>
          <IconButton
            icon="smartphone"
            label={OPENING_TITLE}
            variant="tonal"
            onPress={onEditOpening}
          />
          <IconButton icon="plus" label="Add tile" variant="tonal" onPress={onAddTile} />
        </>
      }
    />
  ) : (
    <Toolbar
      caption={caption}
      accessory={accessory}
      control={
        <Button
          title={OPENING_TITLE}
          icon={isNarrow ? undefined : 'smartphone'}
          isCompact
          onPress={onEditOpening}
        />
      }
      buttons={
        <Button
          title="Add"
          label="Add tile"
          icon="plus"
          isCompact
          onPress={onAddTile}
          style={styles.add}
        />
      }
    />
  );
}

const styles = StyleSheet.create({add: {marginLeft: SPACING.sm, marginRight: SPACING.xs}});
