import type {DisplayState} from '../../device/Display';
import {convertPercentToBrightness} from '../../domain/brightness';
import type {SettingResult} from '../../domain/profiles/applyReport';
import type {BrightnessValue, SettingKey, SettingValues} from '../../domain/profiles/settingValues';
import {readState} from '../../store/readState';
import {writeAdaptiveBrightness, writeAutoRotate, writeBrightness} from '../deviceWrites';
import type {Runtime} from '../runtime';
import {attemptWrite, getFailureOutcome} from './deviceAttempts';

interface DisplayWrite {
  setting: SettingKey;
  isApplied(display: DisplayState): boolean;
  perform(): Promise<unknown>;
}

function resolveBrightness(brightness: BrightnessValue, {maxBrightness}: DisplayState) {
  return 'percent' in brightness
    ? {rawValue: convertPercentToBrightness(brightness.percent, maxBrightness), isAdaptive: false}
    : brightness;
}

function createBrightnessWrite(runtime: Runtime, brightness: BrightnessValue): DisplayWrite {
  return {
    setting: 'brightness',
    isApplied(display) {
      const {rawValue, isAdaptive} = resolveBrightness(brightness, display);
      return display.isAdaptive === isAdaptive && (isAdaptive || display.brightness === rawValue);
    },
    async perform() {
      const display = await runtime.mirrors.display.readFresh();
      const {rawValue, isAdaptive} = resolveBrightness(brightness, display);
      // Adaptive mode would overwrite the value.
      if (display.isAdaptive) {
        await writeAdaptiveBrightness(runtime, false);
      }
      await writeBrightness(runtime, rawValue);
      if (isAdaptive) {
        await writeAdaptiveBrightness(runtime, true);
      }
    },
  };
}

function createRotationWrite(runtime: Runtime, isAutoRotate: boolean): DisplayWrite {
  return {
    setting: 'rotation',
    isApplied: display => display.isAutoRotate === isAutoRotate,
    perform: () => writeAutoRotate(runtime, isAutoRotate),
  };
}

async function runWrite({mirrors}: Runtime, write: DisplayWrite): Promise<SettingResult> {
  const {setting, isApplied, perform} = write;
  const before = await readState(mirrors.display);
  if (before && isApplied(before)) {
    return {setting, outcome: 'applied'};
  }
  const errorCode = await attemptWrite(perform());
  const after = await readState(mirrors.display);
  const outcome =
    after && isApplied(after) ? 'applied' : getFailureOutcome(errorCode, after !== null);
  return {setting, outcome};
}

/** Writes brightness and rotation, and judges each by its read-back. Never rejects. */
export async function writeDisplay(
  runtime: Runtime,
  {brightness, rotation}: SettingValues,
): Promise<SettingResult[]> {
  const results: SettingResult[] = [];
  if (brightness !== undefined) {
    results.push(await runWrite(runtime, createBrightnessWrite(runtime, brightness)));
  }
  if (rotation !== undefined) {
    results.push(await runWrite(runtime, createRotationWrite(runtime, rotation)));
  }
  return results;
}
