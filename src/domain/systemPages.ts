import type {IntentRequest} from './intent';

function createSettingsIntents(...actions: string[]): IntentRequest[] {
  return actions.map(action => ({action: `android.settings.${action}`}));
}

/** Each page lists its intents from the best to the most widely handled. */
export const SYSTEM_PAGES = {
  wifiPanel: createSettingsIntents('panel.action.INTERNET_CONNECTIVITY', 'WIFI_SETTINGS'),
  wifi: createSettingsIntents('WIFI_SETTINGS', 'WIRELESS_SETTINGS'),
  mobileDataPanel: createSettingsIntents(
    'panel.action.INTERNET_CONNECTIVITY',
    'DATA_USAGE_SETTINGS',
    'WIRELESS_SETTINGS',
  ),
  mobileData: createSettingsIntents('DATA_USAGE_SETTINGS', 'WIRELESS_SETTINGS'),
  bluetooth: createSettingsIntents('BLUETOOTH_SETTINGS'),
  nfcPanel: createSettingsIntents('panel.action.NFC', 'NFC_SETTINGS'),
  nfc: createSettingsIntents('NFC_SETTINGS', 'WIRELESS_SETTINGS'),
  location: createSettingsIntents('LOCATION_SOURCE_SETTINGS'),
  hotspot: [
    {component: 'com.android.settings/.TetherSettings'},
    ...createSettingsIntents('WIRELESS_SETTINGS'),
  ],
  sound: createSettingsIntents('SOUND_SETTINGS'),
  dnd: createSettingsIntents('ZEN_MODE_SETTINGS', 'ZEN_MODE_PRIORITY_SETTINGS', 'SOUND_SETTINGS'),
  display: createSettingsIntents('DISPLAY_SETTINGS'),
  rotation: createSettingsIntents('AUTO_ROTATE_SETTINGS', 'DISPLAY_SETTINGS'),
  accessibility: createSettingsIntents('ACCESSIBILITY_SETTINGS'),
  dateAndTime: createSettingsIntents('DATE_SETTINGS'),
  storage: createSettingsIntents('INTERNAL_STORAGE_SETTINGS'),
  battery: [
    {action: 'android.intent.action.POWER_USAGE_SUMMARY'},
    ...createSettingsIntents('BATTERY_SAVER_SETTINGS'),
  ],
  main: createSettingsIntents('SETTINGS'),
} satisfies Record<string, readonly IntentRequest[]>;

export type SystemPage = keyof typeof SYSTEM_PAGES;
