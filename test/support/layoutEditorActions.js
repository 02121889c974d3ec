import {screen} from '@testing-library/react-native';
import {pressButton} from './appActions';
import {renderPhone} from './renderPhone';

/** Opens the editor from Home on a ready phone. Takes the options of `startPhone`. */
export async function openLayoutEditor(options) {
  const session = await renderPhone({isReady: true, ...options});
  await pressButton(/^Layout,/);
  return session;
}

/** Such as `Wi-Fi, 2×1, page 1`, for each tile of the canvas or row of the list. */
export function listTileLabels() {
  return screen
    .queryAllByRole('button', {name: /, \d×\d, page \d+$/})
    .map(tile => tile.props.accessibilityLabel);
}

export function selectTile(name) {
  return pressButton(new RegExp(`^${name}, \\d×\\d`));
}
