import {TextField} from '../../components/TextField';
import {MAX_SHARE_TEXT_LENGTH} from '../../domain/shareCode';

/** One past the decoder's limit, so that a longer text is refused and never laid out in full. */
export const MAX_INPUT_LENGTH = MAX_SHARE_TEXT_LENGTH + 1;

interface CodeFieldProps {
  text: string;
  error: string | null;
  onChangeText(text: string): void;
}

export function CodeField({text, error, onChangeText}: CodeFieldProps) {
  return (
    <TextField
      label="Theme code"
      placeholder="Starts with CC1"
      hint="Paste the code or the whole message. You'll see the theme before it's saved."
      value={text}
      error={error}
      multiline
      maxLength={MAX_INPUT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChangeText}
    />
  );
}
