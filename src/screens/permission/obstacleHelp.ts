import type {IconName} from '../../domain/icon';
import type {PermissionObstacle} from './permissionRequest';

export interface ObstacleHelp {
  icon: IconName;
  title: string;
  summary: string;
  instructions: readonly string[];
  /** Null when the app can open nothing that helps. */
  actionTitle: string | null;
}

export function getObstacleHelp(
  obstacle: PermissionObstacle,
  permissionName: string,
): ObstacleHelp {
  switch (obstacle) {
    case 'dialogBlocked':
      return {
        icon: 'settings',
        title: 'Allow it in Settings',
        summary: 'Android no longer asks for this permission, but you can still turn it on.',
        instructions: [
          "Open Sidelight's settings",
          `Find “${permissionName}”, usually under Permissions, and allow it`,
          'Come back to Sidelight',
        ],
        actionTitle: 'Open Settings',
      };
    case 'restricted':
      return {
        icon: 'unlock',
        title: 'Allow restricted settings',
        summary:
          'Android grays out this switch for apps that were not installed from an app store.',
        instructions: [
          "Open Sidelight's App info",
          'Tap the three-dot menu, then Allow restricted settings',
          'Come back and try again',
        ],
        actionTitle: 'Open App info',
      };
    case 'pageUnavailable':
      return {
        icon: 'alert-circle',
        title: "Couldn't open that page",
        summary: 'This phone keeps the setting somewhere else.',
        instructions: [
          "Open your phone's Settings",
          `Search for “${permissionName}”`,
          'Turn it on for Sidelight and come back',
        ],
        actionTitle: 'Try again',
      };
    case 'policy':
      return {
        icon: 'shield',
        title: 'Blocked by Advanced Protection',
        summary:
          'While it is on, Android does not allow the corner swipe, screenshot, lock screen or power menu here. Everything else works.',
        instructions: [],
        actionTitle: null,
      };
  }
}
