import type {IconName} from './icon';
import type {PermissionKey} from './permission';

export interface PermissionDefinition {
  /** As Android's settings name it. */
  name: string;
  /** The features that need it, in a few words. */
  purpose: string;
  icon: IconName;
  title: string;
  summary: string;
  does: string;
  never: readonly string[];
  /** What to do on the system page. A permission that is granted in a dialog has none. */
  instruction?: string;
  /** Replaces "Continue" where Play requires express consent. */
  consentTitle?: string;
}

const TURN_ON_INSTRUCTION = 'Next, turn it on for Sidelight and come back.';

export const PERMISSION_CATALOG: Record<PermissionKey, PermissionDefinition> = {
  overlay: {
    name: 'Display over other apps',
    purpose: 'Handle and panel',
    icon: 'layers',
    title: 'Allow the control panel',
    summary: 'Android calls this “Display over other apps”.',
    does: 'Shows the handle and the panel on top of any app',
    never: ['Never sees what is on your screen', 'Never shows ads over other apps'],
    instruction: TURN_ON_INSTRUCTION,
  },
  batteryExemption: {
    name: 'Unrestricted battery',
    purpose: 'Keeps the panel running',
    icon: 'battery-charging',
    title: 'Keep the panel running',
    summary: 'Battery optimization can stop Sidelight in the background.',
    does: 'Keeps the handle in place and schedules on time',
    never: ['Never keeps your phone awake', 'Never uses your data or location'],
    instruction: "Next, find Sidelight under All apps and pick Don't optimize or Unrestricted.",
  },
  writeSettings: {
    name: 'Modify system settings',
    purpose: 'Brightness and rotation',
    icon: 'sun',
    title: 'Allow brightness and rotation',
    summary: 'Android calls this “Modify system settings”.',
    does: 'Changes brightness and auto-rotate from tiles and profiles',
    never: ['Never changes any other setting', 'Never acts without your tap or schedule'],
    instruction: TURN_ON_INSTRUCTION,
  },
  dndAccess: {
    name: 'Do Not Disturb access',
    purpose: 'Silent mode and profiles',
    icon: 'moon',
    title: 'Allow Do Not Disturb',
    summary: 'Newer phones call this “Modes access”.',
    does: 'Switches Do Not Disturb and silent mode',
    never: ['Never reads your notifications', 'Never changes who can reach you'],
    instruction: TURN_ON_INSTRUCTION,
  },
  notifications: {
    name: 'Notifications',
    purpose: 'Recorder and schedule alerts',
    icon: 'bell',
    title: 'Allow notifications',
    summary: 'Sidelight only tells you about things you started.',
    does: 'Shows a panel shortcut, Stop while you record, and schedule problems',
    never: ['Never sends ads or offers', 'Never reads other notifications'],
  },
  notificationAccess: {
    name: 'Notification access',
    purpose: 'Music controls',
    icon: 'music',
    title: 'Allow music controls',
    summary: 'Android calls this “Notification access” and shows every app the same warning.',
    does: 'Shows and controls what is playing',
    never: ['Never reads your notifications', 'Never stores or sends anything'],
    instruction: TURN_ON_INSTRUCTION,
  },
  accessibility: {
    name: 'Accessibility',
    purpose: 'Corner swipe, screenshot, lock, power',
    icon: 'accessibility',
    title: 'Allow system actions',
    summary:
      "Sidelight uses Android's AccessibilityService API for four optional actions. It collects and shares no data through it.",
    does: 'Detects the corner swipe, takes screenshots, locks the screen and opens the power menu',
    never: ['Never reads your screen', 'Never sees what you type'],
    instruction: 'Next, open Sidelight under downloaded apps and turn it on.',
    consentTitle: 'Agree',
  },
  exactAlarms: {
    name: 'Alarms and reminders',
    purpose: 'Schedules that start on time',
    icon: 'alarm-clock',
    title: 'Switch profiles on time',
    summary: 'Android calls this “Alarms and reminders”. Without it, a switch can be an hour late.',
    does: 'Applies each profile at the minute you chose',
    never: ['Never rings or wakes the screen', 'Never reads or changes your alarms'],
    instruction: TURN_ON_INSTRUCTION,
  },
  usageAccess: {
    name: 'Usage access',
    purpose: 'Hide the handle in games',
    icon: 'gamepad',
    title: 'Allow hiding in games',
    summary: 'Android calls this “Usage access”.',
    does: 'Checks which app is open, to hide the handle in the ones you pick and close the panel when another opens',
    never: ['Never sees what you do in an app', 'Never keeps or sends a history'],
    instruction: TURN_ON_INSTRUCTION,
  },
  microphone: {
    name: 'Microphone',
    purpose: 'Sound in screen recordings',
    icon: 'mic',
    title: 'Allow sound in recordings',
    summary: 'Android asks for the microphone to record device audio too.',
    does: 'Adds your voice or device audio to a screen recording',
    never: ['Never listens outside a recording', 'Never uploads a recording'],
  },
  camera: {
    name: 'Camera',
    purpose: 'QR scanner and theme import',
    icon: 'camera',
    title: 'Allow the camera',
    summary: 'The flashlight works without it.',
    does: 'Reads QR codes while the scanner is open',
    never: ['Never takes photos or videos', 'Never stores or sends what it sees'],
  },
  bluetooth: {
    name: 'Nearby devices',
    purpose: 'Bluetooth tile',
    icon: 'bluetooth',
    title: 'Allow switching Bluetooth',
    summary: 'Android calls this “Nearby devices”.',
    does: 'Turns Bluetooth on and off from its tile',
    never: ['Never scans for devices', 'Never works out your location'],
  },
  storage: {
    name: 'Storage',
    purpose: 'Saving screen recordings',
    icon: 'folder',
    title: 'Allow saving recordings',
    summary: 'This version of Android needs storage access to save a video.',
    does: 'Saves screen recordings to your videos',
    never: ['Never opens your other files', 'Never uploads anything'],
  },
};
