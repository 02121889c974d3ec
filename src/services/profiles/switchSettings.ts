import type {Automation} from '../../domain/automation';
import {type ApplyReport, hasOnlyFailures, listFailures} from '../../domain/profiles/applyReport';
import {describeFailures, getReportTitle} from '../../domain/profiles/describeReport';
import {getThemeOutcome} from '../../domain/profiles/getThemeOutcome';
import type {SettingValues} from '../../domain/profiles/settingValues';
import {readState} from '../../store/readState';
import {ignoreFailure} from '../ignoreFailure';
import {isDndForeign} from '../ringerAndDnd';
import type {Runtime} from '../runtime';
import {writeDisplay} from './writeDisplay';
import {writeSound} from './writeSound';

export type SwitchRequest = Omit<ApplyReport, 'results'>;

/** The phone's present values of the settings that `values` would change. */
export async function readPreviousValues(
  runtime: Runtime,
  values: SettingValues,
): Promise<SettingValues> {
  const {mirrors, dataStore} = runtime;
  const [audio, dnd, display] = await Promise.all([
    readState(mirrors.audio),
    readState(mirrors.dnd),
    readState(mirrors.display),
  ]);
  const brightness = display && {rawValue: display.brightness, isAdaptive: display.isAdaptive};
  return {
    ringMode: values.ringMode && audio?.ringMode,
    dnd: values.dnd === undefined ? undefined : dnd?.isOn,
    isDndForeign: values.dnd === undefined ? undefined : isDndForeign(runtime),
    brightness: values.brightness && (brightness ?? undefined),
    rotation: values.rotation === undefined ? undefined : display?.isAutoRotate,
    theme: values.theme && dataStore.getState().settings.activeThemeId,
  };
}

/** Writes every setting of `request` to the phone, continuing past failures. Never rejects. */
export async function writeSettings(
  runtime: Runtime,
  request: SwitchRequest,
): Promise<ApplyReport> {
  const {trigger, values} = request;
  // A restore must not claim, with our own rule, a DND that somebody else holds.
  const mode = trigger === 'restore' ? 'ifDifferent' : 'forced';
  const results = [
    ...(await writeSound(runtime, values, mode)),
    ...(await writeDisplay(runtime, values)),
  ];
  if (values.theme !== undefined) {
    const {themes, settings} = runtime.dataStore.getState();
    results.push({
      setting: 'theme',
      outcome: getThemeOutcome(values.theme, themes, settings.isPro),
    });
  }
  if (results.some(({outcome}) => outcome === 'needsPermission')) {
    // Android does not announce every revocation.
    await runtime.mirrors.permissions.refresh();
  }
  return {...request, results};
}

/** Stores the active profile, the theme, any failure and `changes` in one commit. */
export function commitReport(
  {dataStore, device}: Runtime,
  report: ApplyReport,
  changes: Partial<Automation> = {},
): void {
  const {settings, automation} = dataStore.getState();
  const hasFailures = listFailures(report).length > 0;
  const isThemeApplied = report.results.some(
    ({setting, outcome}) => setting === 'theme' && outcome === 'applied',
  );
  dataStore.commit({
    settings: {
      ...settings,
      activeProfileId: hasOnlyFailures(report) ? null : report.profileId,
      activeThemeId: (isThemeApplied && report.values.theme) || settings.activeThemeId,
    },
    automation: {...automation, ...changes, lastFailure: hasFailures ? report : null},
  });
  if (automation.lastFailure) {
    ignoreFailure(device.notifications.cancel('profile-result'));
  }
}

/** For a switch that nobody was watching. */
export async function notifyOfFailures({device, dataStore}: Runtime, report: ApplyReport) {
  if (listFailures(report).length > 0) {
    await device.notifications.show({
      id: 'profile-result',
      title: getReportTitle(report, dataStore.getState().profiles),
      body: describeFailures(report),
      tap: {type: 'openApp', target: 'profiles'},
    });
  }
}

export function updateAutomation({dataStore}: Runtime, changes: Partial<Automation>): void {
  dataStore.commit({automation: {...dataStore.getState().automation, ...changes}});
}
