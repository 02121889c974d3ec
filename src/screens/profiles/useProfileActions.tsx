import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useRef, useState} from 'react';
import {useHaptics} from '../../components/useHaptics';
import {useSnackbar} from '../../components/useSnackbar';
import type {PermissionKey} from '../../domain/permission';
import {type ApplyReport, type Fix, listFailures} from '../../domain/profiles/applyReport';
import {summarizeReport} from '../../domain/profiles/describeReport';
import {SYSTEM_PAGES} from '../../domain/systemPages';
import {useRuntime} from '../../services/hooks';
import {applyProfile, endTimedApply, retryLastFailure} from '../../services/profiles/applyProfile';
import {useRequestPermission} from '../permission/useRequestPermission';
import {useDeviceAction} from '../shared/useDeviceAction';
import {useOnAppResume} from '../shared/useOnAppResume';
import {ApplyResultSheet} from './ApplyResultSheet';

const SWITCH_FAILED_TEXT = "Couldn't switch. Check your free storage and try again.";

export interface ProfileActions {
  apply(profileId: string, durationMinutes?: number): void;
  endTimed(): void;
  /** Fixes one failure of the last apply, and then applies its values again. */
  runFix(fix: Fix): void;
  showReport(report: ApplyReport): void;
  /** Render it anywhere in the screen. */
  resultSheet: ReactNode;
}

/** A full success shows as a snackbar, and anything less as a sheet that lists each setting. */
export function useProfileActions(): ProfileActions {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const performHaptic = useHaptics();
  const requestPermission = useRequestPermission();
  const runDeviceAction = useDeviceAction();
  const [shown, setShown] = useState<{report: ApplyReport; onUndo?: () => void} | null>(null);
  const isOnSystemPage = useRef(false);

  function showReport(report: ApplyReport | null, onUndo?: () => void) {
    const hasFailures = report !== null && listFailures(report).length > 0;
    setShown(hasFailures ? {report, onUndo} : null);
    if (report && !hasFailures) {
      showSnackbar({
        text: summarizeReport(report, runtime.dataStore.getState().profiles),
        action: onUndo && {title: 'Undo', onPress: onUndo},
      });
    }
  }

  function showWhenDone(pendingReport: Promise<ApplyReport | null>, onUndo?: () => void) {
    runDeviceAction(
      pendingReport.then(report => showReport(report, onUndo)),
      SWITCH_FAILED_TEXT,
    );
  }

  async function apply(profileId: string, durationMinutes?: number) {
    performHaptic('toggle');
    if (durationMinutes) {
      // Without the grant the end can come late, which is no reason to refuse the apply.
      await requestPermission('exactAlarms');
    }
    runDeviceAction(
      applyProfile(runtime, profileId, durationMinutes).then(({report, undo}) =>
        showReport(report, () => showWhenDone(undo())),
      ),
      SWITCH_FAILED_TEXT,
    );
  }

  const retry = () => showWhenDone(retryLastFailure(runtime), shown?.onUndo);

  async function runFix(fix: Fix) {
    if (fix.type === 'systemPage') {
      isOnSystemPage.current = await runDeviceAction(
        runtime.device.intents.startActivity(SYSTEM_PAGES[fix.page]),
        "Couldn't open your phone's settings.",
      );
    } else if (fix.type === 'editProfile') {
      const profileId = runtime.dataStore.getState().automation.lastFailure?.profileId;
      setShown(null);
      if (profileId) {
        navigation.navigate('ProfileEditor', {profileId});
      }
    } else if (fix.type === 'retry' || (await requestPermission(fix.key))) {
      retry();
    }
  }

  async function allowAccess(keys: readonly PermissionKey[]) {
    for (const key of keys) {
      if (!(await requestPermission(key))) {
        break;
      }
    }
    retry();
  }

  useOnAppResume(() => {
    if (isOnSystemPage.current) {
      isOnSystemPage.current = false;
      retry();
    }
  });

  return {
    apply,
    endTimed: () => showWhenDone(endTimedApply(runtime)),
    runFix,
    showReport,
    resultSheet: shown && (
      <ApplyResultSheet
        {...shown}
        onFix={runFix}
        onAllowAccess={allowAccess}
        onClose={() => setShown(null)}
      />
    ),
  };
}
