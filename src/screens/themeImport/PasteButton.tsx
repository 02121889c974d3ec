import {Button} from '../../components/Button';
import {useSnackbar} from '../../components/useSnackbar';
import {useDevice} from '../../device/DeviceContext';
import {useDeviceAction} from '../shared/useDeviceAction';
import {MAX_INPUT_LENGTH} from './CodeField';

export function PasteButton({onPaste}: {onPaste(text: string): void}) {
  const {sharing} = useDevice();
  const showSnackbar = useSnackbar();
  const runDeviceAction = useDeviceAction();

  async function pasteClipboard() {
    const clipboardText = await sharing.readClipboard();
    if (clipboardText === '') {
      showSnackbar({text: 'Nothing to paste. Copy a theme code first.'});
    } else {
      onPaste(clipboardText.slice(0, MAX_INPUT_LENGTH));
    }
  }

  return (
    <Button
      title="Paste from clipboard"
      icon="clipboard"
      onPress={() => runDeviceAction(pasteClipboard(), "Couldn't read the clipboard.")}
    />
  );
}
