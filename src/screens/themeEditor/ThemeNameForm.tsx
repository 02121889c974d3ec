import {useState} from 'react';
import {Keyboard} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {TextField} from '../../components/TextField';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {countCharacters, MAX_NAME_LENGTH, NameSchema} from '../../domain/name';

/** Far above any valid name. It only keeps a huge paste from being segmented on each key. */
const MAX_INPUT_LENGTH = 1_000;

interface ThemeNameFormProps {
  initialName: string;
  hint?: string;
  submitTitle: string;
  onSubmit(name: string): void;
  onCancel(): void;
}

export function ThemeNameForm({
  initialName,
  hint,
  submitTitle,
  onSubmit,
  onCancel,
}: ThemeNameFormProps) {
  const isShortWindow = useIsShortWindow();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = v.safeParse(NameSchema, text);

  function submit() {
    setHasSubmitted(true);
    if (result.success) {
      onSubmit(result.output);
    } else if (isShortWindow) {
      // The keyboard would cover the error.
      Keyboard.dismiss();
    }
  }

  return (
    <>
      <TextField
        label="Theme name"
        value={text}
        hint={hint}
        error={hasSubmitted ? result.issues?.[0].message : null}
        counter={{count: countCharacters(text.trim()), max: MAX_NAME_LENGTH}}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <ButtonRow>
        <Button title="Cancel" onPress={onCancel} />
        <Button title={submitTitle} variant="filled" onPress={submit} />
      </ButtonRow>
    </>
  );
}
