import type {HeadlessEvent} from '../device/HeadlessEvent';
import {handleWidgetEvent} from './homeWidgets/widgetSync';
import {syncAutomation} from './profiles/syncAutomation';
import type {Runtime} from './runtime';

type HeadlessHandler = (runtime: Runtime, event: HeadlessEvent) => Promise<void>;

/** The widgets come last: they show what a schedule changed, and a tap overrides an overdue one. */
const HANDLERS: readonly HeadlessHandler[] = [syncAutomation, handleWidgetEvent];

/** Never rejects: React Native does not finish a task whose promise rejects. */
export async function runHeadlessTask(runtime: Runtime, event: HeadlessEvent): Promise<void> {
  for (const handleEvent of HANDLERS) {
    await handleEvent(runtime, event).catch(() => {});
  }
}
