import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import {IdSchema} from '../fields';
import type {PermissionKey} from '../permission';
import type {SystemPage} from '../systemPages';
import {SETTING_KEYS, type SettingKey, SettingValuesSchema} from './settingValues';

const OUTCOMES = [
  'applied',
  /** The ring mode is set, but this phone reports silent for as long as DND is on. */
  'appliedUnderDnd',
  /** The ring mode is set, and this phone switched DND with it although DND was to be left. */
  'appliedWithDnd',
  'needsPermission',
  /** From API 35 an app cannot end the DND of the user or of another app. */
  'dndOnElsewhere',
  /** Android accepted the write, but the read-back shows no change. */
  'ignored',
  'unavailable',
  'themeLocked',
  'themeMissing',
  'unsupported',
  /** This phone cannot be silent with DND off. */
  'linkedToSilent',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

const SettingResultSchema = v.object({
  setting: v.picklist(SETTING_KEYS),
  outcome: v.picklist(OUTCOMES),
});
export type SettingResult = v.InferOutput<typeof SettingResultSchema>;

export const ApplyReportSchema = v.object({
  /** `restore` is an undo, or the end of a profile that was applied for a limited time. */
  trigger: v.picklist(['manual', 'schedule', 'restore']),
  /** The profile that `values` make active. */
  profileId: v.nullable(IdSchema),
  values: SettingValuesSchema,
  results: v.array(SettingResultSchema),
});
export type ApplyReport = v.InferOutput<typeof ApplyReportSchema>;

export type ResultStatus = 'applied' | 'blocked' | 'impossible';

const STATUSES: Record<Outcome, ResultStatus> = {
  applied: 'applied',
  appliedUnderDnd: 'applied',
  appliedWithDnd: 'applied',
  needsPermission: 'blocked',
  dndOnElsewhere: 'blocked',
  ignored: 'blocked',
  unavailable: 'blocked',
  themeLocked: 'blocked',
  themeMissing: 'blocked',
  unsupported: 'impossible',
  linkedToSilent: 'impossible',
};

export function getResultStatus({outcome}: SettingResult): ResultStatus {
  return STATUSES[outcome];
}

export function listFailures({results}: ApplyReport): SettingResult[] {
  return results.filter(result => getResultStatus(result) !== 'applied');
}

export function hasOnlyFailures(report: ApplyReport): boolean {
  return report.results.length > 0 && listFailures(report).length === report.results.length;
}

export type Fix =
  | {type: 'permission'; key: PermissionKey}
  | {type: 'systemPage'; page: SystemPage}
  | {type: 'retry'}
  | {type: 'editProfile'};

const SETTING_PAGES: Record<SettingKey, SystemPage> = {
  ringMode: 'sound',
  dnd: 'dnd',
  brightness: 'display',
  rotation: 'rotation',
  theme: 'main',
};

/** Null unless the result's status is `blocked`. */
export function findFix({setting, outcome}: SettingResult): Fix | null {
  switch (outcome) {
    case 'needsPermission':
      return {
        type: 'permission',
        key: setting === 'ringMode' || setting === 'dnd' ? 'dndAccess' : 'writeSettings',
      };
    case 'dndOnElsewhere':
      return {type: 'systemPage', page: 'dnd'};
    case 'ignored':
      return {type: 'systemPage', page: SETTING_PAGES[setting]};
    case 'unavailable':
      return {type: 'retry'};
    case 'themeLocked':
    case 'themeMissing':
      return {type: 'editProfile'};
    default:
      return null;
  }
}

/** The one fix that every failure of `report` needs, or null when they differ or have none. */
export function findSharedFix(report: ApplyReport): Fix | null {
  const [firstFix = null, ...otherFixes] = listFailures(report).map(findFix);
  return otherFixes.every(fix => isEqual(fix, firstFix)) ? firstFix : null;
}
