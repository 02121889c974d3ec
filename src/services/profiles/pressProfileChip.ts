import {type ApplyReport, findFix, findSharedFix} from '../../domain/profiles/applyReport';
import {summarizeReport} from '../../domain/profiles/describeReport';
import {openApp} from '../leavePanel';
import type {Notice} from '../notice';
import type {Runtime} from '../runtime';
import {createSettingsAction} from '../tiles/runTileAction';
import {applyProfile} from './applyProfile';

function createFixAction(runtime: Runtime, report: ApplyReport): Notice['action'] {
  const sharedFix = findSharedFix(report);
  if (sharedFix?.type === 'systemPage') {
    return createSettingsAction(runtime, sharedFix.page);
  }
  return report.results.some(findFix)
    ? {label: 'Fix', run: () => openApp(runtime, 'profiles')}
    : undefined;
}

function createNotice(
  runtime: Runtime,
  report: ApplyReport,
  undoAction?: Notice['action'],
): Notice {
  return {
    message: summarizeReport(report, runtime.dataStore.getState().profiles),
    action: createFixAction(runtime, report) ?? undoAction,
  };
}

/** What a tap on a profile does in the panel. */
export async function pressProfileChip(runtime: Runtime, profileId: string): Promise<Notice> {
  const {report, undo} = await applyProfile(runtime, profileId);
  return createNotice(runtime, report, {
    label: 'Undo',
    run: async () => createNotice(runtime, await undo()),
  });
}
