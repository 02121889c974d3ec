import type {MiniPanelKey} from './HomeWidgets';

/** Why Android started the headless task. */
export type HeadlessEvent =
  | {type: 'alarm'}
  /** First unlock after a boot, an app update, or a new exact-alarm grant: no alarm is set. */
  | {type: 'restart'}
  /** The clock or the time zone was changed. */
  | {type: 'timeChange'}
  | {type: 'widgetRefresh'}
  | {type: 'widgetTap'; key: MiniPanelKey};
