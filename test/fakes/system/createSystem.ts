import {createContext, type SavedRecords} from '../core/createContext';
import {createTimeline} from '../core/createTimeline';
import type {Preset} from '../presets';
import {createGallery} from './createGallery';
import {createGrants} from './createGrants';
import {createHeadlessRunner} from './createHeadlessRunner';
import {createPrompts} from './createPrompts';
import {createScreen} from './createScreen';

/** The parts of Android that have no device module but that the modules depend on. */
export function createSystem(preset: Preset, savedRecords: SavedRecords) {
  const context = createContext(preset, savedRecords);
  const prompts = createPrompts(context);
  return {
    ...context,
    prompts,
    screen: createScreen(context, prompts),
    grants: createGrants(context),
    gallery: createGallery(prompts),
    timeline: createTimeline(context),
    headless: createHeadlessRunner(),
  };
}

export type System = ReturnType<typeof createSystem>;
