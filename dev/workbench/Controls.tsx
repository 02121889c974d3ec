import type {ReactNode} from 'react';
import type {PresetName} from '../../test/fakes/presets';
import {SwitchRow} from '../phone/SwitchRow';
import {FONT_SCALES, type PreviewOptions} from '../previewOptions';
import type {Simulator} from '../simulator/startSimulator';
import {usePhoneChanges} from '../simulator/usePhoneChanges';
import {SelectRow} from './SelectRow';
import {WallpaperRow} from './WallpaperRow';

const LOW_FREE_BYTES = 120 * 1024 ** 2;
const AMPLE_FREE_BYTES = 32 * 1024 ** 3;

const PRESET_OPTIONS: {value: PresetName; label: string}[] = [
  {value: 'pixel-36', label: 'Pixel, Android 16'},
  {value: 'samsung-34', label: 'Samsung, Android 14'},
  {value: 'xiaomi-30', label: 'Xiaomi, Android 11'},
  {value: 'basic-26', label: 'Basic, Android 8'},
];

const FONT_SCALE_OPTIONS = FONT_SCALES.map(value => ({value, label: `${Number(value) * 100}%`}));

const OWNERSHIP_OPTIONS = [
  {value: 'notOwned', label: 'Not bought'},
  {value: 'pending', label: 'Payment pending'},
  {value: 'owned', label: 'Bought'},
] as const;

function setSearchParam(name: string, value: string) {
  const params = new URLSearchParams(location.search);
  params.set(name, value);
  location.search = params.toString();
}

interface ControlsProps {
  simulator: Simulator;
  options: PreviewOptions;
  /** Further rows of the first group. */
  children: ReactNode;
}

export function Controls({simulator, options, children}: ControlsProps) {
  const {phone} = simulator;
  const {billing, clock, media, recorder} = phone;
  usePhoneChanges(phone);

  function addWidgets() {
    phone.homeWidgets.addWidget('miniPanel');
    phone.homeWidgets.addWidget('openPanel');
    simulator.pressHome();
  }

  function reset() {
    simulator.eraseData();
    location.assign(`?device=${options.preset}`);
  }

  return (
    <>
      <div className="control-group">
        <SelectRow
          label="Phone"
          value={options.preset}
          options={PRESET_OPTIONS}
          onChange={preset => setSearchParam('device', preset)}
        />
        <SelectRow
          label="Font size"
          value={String(options.fontScale)}
          options={FONT_SCALE_OPTIONS}
          onChange={fontScale => setSearchParam('fontScale', fontScale)}
        />
        <label className="row">
          Clock
          <input
            type="datetime-local"
            value={clock.getState().localDateTime}
            onChange={({target}) => target.value && clock.setLocalDateTime(target.value)}
          />
        </label>
        <WallpaperRow phone={phone} />
        {children}
      </div>
      <div className="control-group">
        <SwitchRow
          label="Music in another app"
          isOn={media.getSessions().length > 0}
          onChange={isOn => (isOn ? media.startPlayback() : media.stopPlayback())}
        />
        <SwitchRow
          label="Storage almost full"
          isOn={recorder.getFreeBytes() <= LOW_FREE_BYTES}
          onChange={isOn => recorder.setFreeBytes(isOn ? LOW_FREE_BYTES : AMPLE_FREE_BYTES)}
        />
        <SwitchRow
          label="Google Play reachable"
          isOn={billing.getState().isReachable}
          onChange={billing.setReachable}
        />
        <SelectRow
          label="Pro on Google Play"
          value={billing.getState().ownership}
          options={OWNERSHIP_OPTIONS}
          onChange={billing.setOwnership}
        />
      </div>
      <div className="actions">
        <button onClick={() => setSearchParam('scenario', 'panel')}>Skip setup</button>
        <button onClick={() => clock.advanceMinutes(1)}>+1 minute</button>
        <button onClick={addWidgets}>Add widgets</button>
        <button onClick={() => phone.overlay.killService()}>Kill service</button>
        <button onClick={() => phone.reboot()}>Reboot</button>
        <button onClick={reset}>Reset</button>
      </div>
      {phone.qrCodes.isCameraActive() && (
        <div className="actions">
          <button onClick={() => phone.qrCodes.showCode(phone.sharing.getClipboard())}>
            Show the copied text to the camera as a QR code
          </button>
        </div>
      )}
      <p className="note">
        Esc is Back. The bar at the bottom is Home, and the status bar opens the notification shade.
      </p>
    </>
  );
}
