import {PERMISSION_CATALOG} from '../permissionCatalog';
import {findProfile, type Profile} from '../profile';
import {
  type ApplyReport,
  findFix,
  hasOnlyFailures,
  listFailures,
  type Outcome,
  type SettingResult,
} from './applyReport';
import type {SettingKey} from './settingValues';

export const SETTING_NAMES: Record<SettingKey, string> = {
  ringMode: 'Ring mode',
  dnd: 'Do Not Disturb',
  brightness: 'Brightness',
  rotation: 'Auto-rotate',
  theme: 'Panel theme',
};

const OUTCOME_TEXTS: Record<Outcome, string> = {
  applied: 'Applied',
  appliedUnderDnd: 'Applied. Shows as silent while Do Not Disturb is on',
  appliedWithDnd: 'Applied. This phone switches Do Not Disturb with silent mode',
  needsPermission: 'Needs access',
  dndOnElsewhere: 'Do Not Disturb was turned on elsewhere',
  ignored: "Your phone didn't accept the change",
  unavailable: "Your phone didn't respond",
  themeLocked: 'The theme needs Pro',
  themeMissing: 'The theme was deleted',
  unsupported: 'Not possible on this phone',
  linkedToSilent: 'Not possible on this phone: silent mode keeps it on',
};

export function describeResult(result: SettingResult): string {
  const fix = findFix(result);
  return fix?.type === 'permission'
    ? `Needs “${PERMISSION_CATALOG[fix.key].name}”`
    : OUTCOME_TEXTS[result.outcome];
}

/** "Night applied", "Night was partly applied", "Previous settings restored" */
export function getReportTitle(report: ApplyReport, storedProfiles: readonly Profile[]): string {
  const name = findProfile(storedProfiles, report.profileId)?.name ?? 'The profile';
  const [subject, verb, participle] =
    report.trigger === 'restore'
      ? ['Previous settings', 'were', 'restored']
      : [name, 'was', 'applied'];
  if (listFailures(report).length === 0) {
    return `${subject} ${participle}`;
  }
  return `${subject} ${verb}${hasOnlyFailures(report) ? "n't" : ' partly'} ${participle}`;
}

/** Names the settings that failed, with the reason when they share one. */
export function describeFailures(report: ApplyReport): string {
  const failures = listFailures(report);
  const names = failures.map(({setting}) => SETTING_NAMES[setting]).join(', ');
  const reasons = [...new Set(failures.map(describeResult))];
  return [`Not changed: ${names}.`, ...(reasons.length === 1 ? [`${reasons[0]}.`] : [])].join(' ');
}

/** One line for a snackbar or a panel notice. */
export function summarizeReport(report: ApplyReport, storedProfiles: readonly Profile[]): string {
  const title = getReportTitle(report, storedProfiles);
  if (listFailures(report).length > 0) {
    return `${title}. ${describeFailures(report)}`;
  }
  const hasSwitchedDnd = report.results.some(({outcome}) => outcome === 'appliedWithDnd');
  return hasSwitchedDnd ? `${title}. Do Not Disturb switched with silent mode.` : title;
}
