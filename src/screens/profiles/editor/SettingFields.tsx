import {Deferred} from '../../../components/Deferred';
import {RowGroup} from '../../../components/RowGroup';
import type {ProfileSettings} from '../../../domain/profile';
import {RING_MODE_NAMES} from '../../../domain/profiles/describeProfile';
import {SETTING_NAMES} from '../../../domain/profiles/describeReport';
import {RING_MODES} from '../../../domain/sound';
import {BrightnessField} from './BrightnessField';
import {LEAVE_OPTION, SettingChoice} from './SettingChoice';
import {ThemeField} from './ThemeField';

const RING_MODE_OPTIONS = [
  LEAVE_OPTION,
  ...RING_MODES.map(value => ({value, title: RING_MODE_NAMES[value]})),
];
const SWITCH_OPTIONS = [
  LEAVE_OPTION,
  {value: 'on', title: 'On'},
  {value: 'off', title: 'Off'},
] as const;

interface SettingFieldsProps {
  profile: ProfileSettings;
  onChange(changes: Partial<ProfileSettings>): void;
}

export function SettingFields({profile, onChange}: SettingFieldsProps) {
  return (
    <RowGroup title="What it sets" footnote="“Leave” keeps whatever your phone is set to.">
      <SettingChoice
        icon="bell"
        title={SETTING_NAMES.ringMode}
        options={RING_MODE_OPTIONS}
        value={profile.ringMode}
        onChange={ringMode => onChange({ringMode})}
      />
      <SettingChoice
        icon="moon"
        title={SETTING_NAMES.dnd}
        options={SWITCH_OPTIONS}
        value={profile.dnd}
        onChange={dnd => onChange({dnd})}
      />
      <BrightnessField
        brightness={profile.brightness}
        onChange={brightness => onChange({brightness})}
      />
      <Deferred>
        <SettingChoice
          icon="rotate-cw"
          title={SETTING_NAMES.rotation}
          options={SWITCH_OPTIONS}
          value={profile.rotation}
          onChange={rotation => onChange({rotation})}
        />
      </Deferred>
      <Deferred>
        <ThemeField themeId={profile.themeId} onChange={themeId => onChange({themeId})} />
      </Deferred>
    </RowGroup>
  );
}
