import {useState} from 'react';
import {IconButton} from '../../../components/IconButton';
import {TextField} from '../../../components/TextField';
import {countCharacters, MAX_NAME_LENGTH} from '../../../domain/name';
import type {Profile} from '../../../domain/profile';
import {IconSheet} from './IconSheet';

/** Bounds the work of counting a pasted text. The name's own limit is far lower. */
const MAX_INPUT_LENGTH = 500;

interface NameAndIconFieldsProps {
  profile: Profile;
  error: string | null;
  onChange(changes: Partial<Profile>): void;
}

export function NameAndIconFields({profile, error, onChange}: NameAndIconFieldsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <TextField
        label="Name and icon"
        placeholder="Gym, Reading…"
        value={profile.name}
        error={error}
        counter={{count: countCharacters(profile.name.trim()), max: MAX_NAME_LENGTH}}
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={name => onChange({name})}
        trailing={
          <IconButton
            icon={profile.icon}
            label="Change icon"
            variant="tonal"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <IconSheet
          selectedIcon={profile.icon}
          onSelect={icon => onChange({icon})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
