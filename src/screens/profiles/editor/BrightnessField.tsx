import {useState} from 'react';
import {SliderRow} from '../../../components/SliderRow';
import {SETTING_NAMES} from '../../../domain/profiles/describeReport';
import {LEAVE_OPTION, SettingChoice} from './SettingChoice';

const DEFAULT_BRIGHTNESS = 50;
const OPTIONS = [LEAVE_OPTION, {value: 'set', title: 'Set'}] as const;

interface BrightnessFieldProps {
  /** Null leaves the phone's brightness. */
  brightness: number | null;
  onChange(brightness: number | null): void;
}

export function BrightnessField({brightness, onChange}: BrightnessFieldProps) {
  const [lastBrightness, setLastBrightness] = useState(DEFAULT_BRIGHTNESS);

  function selectOption(option: 'leave' | 'set') {
    const level = brightness ?? lastBrightness;
    setLastBrightness(level);
    onChange(option === 'set' ? level : null);
  }

  return (
    <>
      <SettingChoice
        icon="sun"
        title={SETTING_NAMES.brightness}
        options={OPTIONS}
        value={brightness === null ? 'leave' : 'set'}
        onChange={selectOption}
      />
      {brightness !== null && (
        <SliderRow
          title="Brightness level"
          unit="%"
          min={0}
          max={100}
          value={brightness}
          onChange={onChange}
        />
      )}
    </>
  );
}
