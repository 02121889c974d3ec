import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {useSnackbar} from '../../components/useSnackbar';
import {useDevice} from '../../device/DeviceContext';
import {MAX_SHARE_TEXT_LENGTH} from '../../domain/shareCode';
import {useDeviceAction} from '../shared/useDeviceAction';

/** One past the decoder's limit, so that a longer text is refused and never laid out in full. */
const MAX_INPUT_LENGTH = MAX_SHARE_TEXT_LENGTH + 1;

interface CodeFieldProps {
  text: string;
  error: string | null;
  onChangeText(text: string): void;
  onPaste(text: string): void;
}

export function CodeField({text, error, onChangeText, onPaste}: CodeFieldProps) {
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
    <>
      <TextField
        label="Theme code"
        placeholder="CC1.…"
        hint="A whole message works too. You'll see the theme before it's saved."
        value={text}
        error={error}
        multiline
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChangeText}
      />
      <Button
        title="Paste from clipboard"
        icon="clipboard"
        onPress={() => runDeviceAction(pasteClipboard(), "Couldn't read the clipboard.")}
      />
    </>
  );
}
