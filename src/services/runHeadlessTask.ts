import type {HeadlessEvent} from '../device/HeadlessEvent';
import {syncAutomation} from './profiles/syncAutomation';
import type {Runtime} from './runtime';

type HeadlessHandler = (runtime: Runtime, event: HeadlessEvent) => Promise<void>;

const HANDLERS: readonly HeadlessHandler[] = [syncAutomation];

/** Never rejects: React Native does not finish a task whose promise rejects. */
export async function runHeadlessTask(runtime: Runtime, event: HeadlessEvent): Promise<void> {
  for (const handleEvent of HANDLERS) {
    await handleEvent(runtime, event).catch(() => {});
  }
}
