import type {IntentRequest} from './intent';
import type {ShortcutKey} from './tileKeys';

/** The intents to try for each shortcut, best first. */
export const SHORTCUT_INTENTS: Record<ShortcutKey, readonly IntentRequest[]> = {
  // IMAGE_CAPTURE would throw, because the manifest declares CAMERA and it may be denied.
  camera: [{action: 'android.media.action.STILL_IMAGE_CAMERA'}],
  calculator: [{selectorCategory: 'android.intent.category.APP_CALCULATOR'}],
  alarm: [
    {action: 'android.intent.action.SHOW_ALARMS'},
    {action: 'android.intent.action.SET_ALARM'},
  ],
  timer: [
    {action: 'android.intent.action.SHOW_TIMERS'},
    {action: 'android.intent.action.SET_TIMER'},
  ],
  notes: [{action: 'android.intent.action.CREATE_NOTE'}],
};
