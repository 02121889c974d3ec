import {useSnackbar} from '../../../components/useSnackbar';
import {getCapability} from '../../../domain/capability';
import {MAX_TILE_COUNT, type TilePlacement} from '../../../domain/layout';
import {addTile} from '../../../domain/layoutEditing/editLayout';
import {useRuntime} from '../../../services/hooks';
import {useRequestPermission} from '../../permission/useRequestPermission';
import type {LayoutEditor} from '../useLayoutEditor';

const TILE_LIMIT_TEXT = `Your panel is full at ${MAX_TILE_COUNT} tiles. Remove one to add another.`;

/**
 * Returns a function that adds a tile, or selects the one that is already there, and then calls
 * `onSelected`. The tile stays when the user declines its permission: it shows a lock.
 */
export function useAddTile(
  editor: LayoutEditor,
  onSelected: () => void,
): (tile: TilePlacement) => void {
  const {device, deviceStore} = useRuntime();
  const showSnackbar = useSnackbar();
  const requestPermission = useRequestPermission();

  return tile => {
    const result = addTile(editor.layout, tile, editor.pageIndex);
    if (!result.ok && result.reason === 'tileLimit') {
      showSnackbar({text: TILE_LIMIT_TEXT});
      return;
    }
    editor.editTile(tile.id, result.ok ? result.layout : editor.layout);
    onSelected();

    const {needsPermission} = getCapability(tile.key, {
      apiLevel: device.info.apiLevel,
      grants: deviceStore.getState().permissions,
      hasHardware: true,
    });
    if (result.ok && needsPermission) {
      requestPermission(needsPermission);
    }
  };
}
