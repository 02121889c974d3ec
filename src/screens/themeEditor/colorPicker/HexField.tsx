import {useState, type ReactNode} from 'react';
import {TextField} from '../../../components/TextField';
import {parseHexColor} from '../../../domain/themes/parseHexColor';

/** Leaves room for the spaces and prefixes that come with a pasted color. */
const MAX_INPUT_LENGTH = 32;

interface HexFieldProps {
  label: string;
  color: string;
  trailing: ReactNode;
  onChange(color: string): void;
}

export function HexField({label, color, trailing, onChange}: HexFieldProps) {
  // The typed text shows until another control changes the color.
  const [entry, setEntry] = useState({text: color, color, isFinished: false});
  const text = entry.color === color ? entry.text : color;
  const hasError = entry.isFinished && parseHexColor(text) === null;

  function handleChangeText(newText: string) {
    const parsedColor = parseHexColor(newText);
    setEntry({text: newText, color: parsedColor ?? color, isFinished: false});
    if (parsedColor) {
      onChange(parsedColor);
    }
  }

  return (
    <TextField
      label={label}
      value={text}
      error={hasError ? 'Enter a hex color, like #3D9BFF.' : null}
      trailing={trailing}
      maxLength={MAX_INPUT_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={handleChangeText}
      onBlur={() => setEntry(current => ({...current, isFinished: true}))}
    />
  );
}
