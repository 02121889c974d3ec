import type {PermissionKey} from '../../../src/domain/permission';

interface SystemPage {
  title: string;
  permission?: PermissionKey;
  minApiLevel?: number;
}

/** By action or component. */
export const SYSTEM_PAGES: Record<string, SystemPage> = {
  'android.settings.action.MANAGE_OVERLAY_PERMISSION': {
    title: 'Display over other apps',
    permission: 'overlay',
  },
  'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS': {
    title: 'Battery optimization',
    permission: 'batteryExemption',
  },
  'android.settings.action.MANAGE_WRITE_SETTINGS': {
    title: 'Modify system settings',
    permission: 'writeSettings',
  },
  'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS': {
    title: 'Do Not Disturb access',
    permission: 'dndAccess',
  },
  'android.settings.APP_NOTIFICATION_SETTINGS': {
    title: 'App notifications',
    permission: 'notifications',
  },
  'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS': {
    title: 'Notification access',
    permission: 'notificationAccess',
  },
  'android.settings.NOTIFICATION_LISTENER_DETAIL_SETTINGS': {
    title: 'Notification access',
    permission: 'notificationAccess',
    minApiLevel: 30,
  },
  'android.settings.ACCESSIBILITY_SETTINGS': {title: 'Accessibility', permission: 'accessibility'},
  'android.settings.REQUEST_SCHEDULE_EXACT_ALARM': {
    title: 'Alarms & reminders',
    permission: 'exactAlarms',
    minApiLevel: 31,
  },
  'android.settings.USAGE_ACCESS_SETTINGS': {title: 'Usage access', permission: 'usageAccess'},
  'android.settings.APPLICATION_DETAILS_SETTINGS': {title: 'App info'},
  'android.settings.panel.action.INTERNET_CONNECTIVITY': {title: 'Internet', minApiLevel: 29},
  'android.settings.panel.action.WIFI': {title: 'Wi-Fi', minApiLevel: 29},
  'android.settings.panel.action.NFC': {title: 'NFC', minApiLevel: 29},
  'android.settings.panel.action.VOLUME': {title: 'Volume', minApiLevel: 29},
  'android.settings.WIFI_SETTINGS': {title: 'Wi-Fi'},
  'android.settings.WIRELESS_SETTINGS': {title: 'Network & internet'},
  'android.settings.DATA_USAGE_SETTINGS': {title: 'Data usage', minApiLevel: 28},
  'android.settings.BLUETOOTH_SETTINGS': {title: 'Bluetooth'},
  'android.bluetooth.adapter.action.REQUEST_ENABLE': {title: 'Turn on Bluetooth'},
  'android.settings.NFC_SETTINGS': {title: 'NFC'},
  'android.settings.LOCATION_SOURCE_SETTINGS': {title: 'Location'},
  'com.android.settings/.TetherSettings': {title: 'Hotspot & tethering'},
  'android.settings.SOUND_SETTINGS': {title: 'Sound & vibration'},
  'android.settings.ZEN_MODE_SETTINGS': {title: 'Do Not Disturb'},
  'android.settings.ZEN_MODE_PRIORITY_SETTINGS': {title: 'Do Not Disturb'},
  'android.settings.DISPLAY_SETTINGS': {title: 'Display'},
  'android.settings.AUTO_ROTATE_SETTINGS': {title: 'Auto-rotate screen', minApiLevel: 31},
  'android.settings.INTERNAL_STORAGE_SETTINGS': {title: 'Storage'},
  'android.settings.DATE_SETTINGS': {title: 'Date & time'},
  'android.settings.BATTERY_SAVER_SETTINGS': {title: 'Battery Saver'},
  'android.intent.action.POWER_USAGE_SUMMARY': {title: 'Battery'},
};

/** By action or selector category. As on most phones, no app handles `CREATE_NOTE`. */
export const HANDLER_PACKAGES: Record<string, string> = {
  'android.media.action.STILL_IMAGE_CAMERA': 'com.example.camera',
  'android.intent.category.APP_CALCULATOR': 'com.example.calculator',
  'android.intent.action.SHOW_ALARMS': 'com.example.clock',
  'android.intent.action.SET_ALARM': 'com.example.clock',
  'android.intent.action.SHOW_TIMERS': 'com.example.clock',
  'android.intent.action.SET_TIMER': 'com.example.clock',
  'android.intent.action.VIEW': 'com.example.browser',
};
