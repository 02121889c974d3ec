import type {IntentRequest} from '../../domain/intent';
import {SYSTEM_PAGES} from '../../domain/systemPages';
import type {WidgetKey} from '../../domain/tileKeys';
import {openActivity} from '../leavePanel';
import type {Runtime} from '../runtime';
import {reportTileFailure} from './runTileAction';

const WIDGET_INTENTS: Record<WidgetKey, readonly IntentRequest[]> = {
  clock: [{action: 'android.intent.action.SHOW_ALARMS'}, ...SYSTEM_PAGES.dateAndTime],
  calendar: [
    {selectorCategory: 'android.intent.category.APP_CALENDAR'},
    ...SYSTEM_PAGES.dateAndTime,
  ],
  battery: SYSTEM_PAGES.battery,
};

/** Opens the app or the system page that the widget summarizes. */
export function pressWidget(runtime: Runtime, key: WidgetKey) {
  return reportTileFailure(runtime, key, () => openActivity(runtime, WIDGET_INTENTS[key]));
}
