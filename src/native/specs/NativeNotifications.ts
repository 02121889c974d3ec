import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the id of the notification's channel. */
  ensureChannel(notificationId: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightNotifications');
