import type {TileSize} from '../../domain/layout';
import type {ToggleKey} from '../../domain/tileKeys';
import {ButtonTile} from './ButtonTile';
import {useToggle} from './useToggle';

export function ToggleTile({tileKey, size}: {tileKey: ToggleKey; size: TileSize}) {
  const {status, toggle} = useToggle(tileKey);
  return <ButtonTile status={status} size={size} onPress={toggle} />;
}
