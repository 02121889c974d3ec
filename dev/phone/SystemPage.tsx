import {RUNTIME_PERMISSION_KEYS, type PermissionKey} from '../../src/domain/permission';
import type {RadioKey} from '../../src/domain/tileKeys';
import type {Surface} from '../../test/fakes/system/createScreen';
import {Glyph} from './Glyph';
import {Layer} from './Layer';
import {PERMISSION_NAMES} from './permissionNames';
import type {PhoneProps} from './PhoneProps';
import {SwitchRow} from './SwitchRow';

const RADIO_SWITCHES: {radio: RadioKey; label: string; pageTitle: RegExp}[] = [
  {radio: 'wifi', label: 'Wi-Fi', pageTitle: /wi-fi|internet/i},
  {radio: 'mobile_data', label: 'Mobile data', pageTitle: /data|internet/i},
  {radio: 'bluetooth', label: 'Bluetooth', pageTitle: /bluetooth/i},
  {radio: 'nfc', label: 'NFC', pageTitle: /nfc/i},
  {radio: 'location', label: 'Location', pageTitle: /location/i},
  {radio: 'hotspot', label: 'Hotspot', pageTitle: /hotspot|network/i},
];

type Page = Extract<Surface, {type: 'systemPage'}>;

/** Stands in for every page of Android's Settings, with the switches that affect the app. */
export function SystemPage({phone, page}: PhoneProps & {page: Page}) {
  const {title, permission, intent} = page;

  function renderPermissionSwitch(key: PermissionKey, label: string) {
    return (
      <SwitchRow
        key={key}
        label={label}
        isOn={phone.permissions.getState()[key]}
        onChange={isOn => phone.permissions.setOnPage(key, isOn)}
      />
    );
  }

  return (
    <Layer label="System page" className="page">
      <button aria-label="Back" className="back-button" onClick={() => phone.screen.pressBack()}>
        <Glyph name="arrow-left" size={24} />
      </button>
      <h1>{title}</h1>
      {permission && renderPermissionSwitch(permission, 'Allow Sidelight')}
      {title === 'App info' &&
        RUNTIME_PERMISSION_KEYS.map(key => renderPermissionSwitch(key, PERMISSION_NAMES[key]))}
      {title === 'Do Not Disturb' && (
        <SwitchRow
          label={title}
          isOn={phone.dnd.getState().isOn}
          onChange={isOn => (isOn ? phone.dnd.setExternalRule(true) : phone.dnd.clearRules())}
        />
      )}
      {RADIO_SWITCHES.filter(({pageTitle}) => pageTitle.test(title)).map(({radio, label}) => (
        <SwitchRow
          key={radio}
          label={label}
          isOn={phone.connectivity.getState()[radio] === 'on'}
          onChange={isOn => phone.connectivity.setStatus(radio, isOn ? 'on' : 'off')}
        />
      ))}
      <p className="note">
        Simulated Android page
        <br />
        <small>{intent.component ?? intent.action}</small>
      </p>
    </Layer>
  );
}
