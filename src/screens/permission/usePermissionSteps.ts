import {useRef, useState} from 'react';
import {isRuntimePermission, type RuntimePermissionKey} from '../../domain/permission';
import {APP_INFO_INTENT, PERMISSION_PAGES} from '../../domain/permissionPages';
import type {IntentRequest} from '../../domain/intent';
import {useDeviceState, useRuntime} from '../../services/hooks';
import {readGrant} from '../../services/readGrant';
import {useOnAppResume} from '../shared/useOnAppResume';
import type {PermissionRequest, PermissionStep} from './permissionRequest';

/** The steps of one request. Nothing blocks on Android, so the sheet can always be closed. */
export function usePermissionSteps({key, initialStep, finish}: PermissionRequest) {
  const runtime = useRuntime();
  const isBlockedByPolicy = useDeviceState(
    ({systemActions}) => key === 'accessibility' && systemActions?.isBlockedByPolicy === true,
  );
  const [currentStep, setStep] = useState(initialStep);
  const step: PermissionStep = isBlockedByPolicy ? 'policy' : currentStep;
  const isPageOpen = useRef(false);

  useOnAppResume(async () => {
    const hasReturnedFromPage = isPageOpen.current;
    isPageOpen.current = false;
    if (await readGrant(runtime, key)) {
      finish('granted');
    } else if (hasReturnedFromPage && step === 'restricted') {
      setStep('explanation');
    } else if (hasReturnedFromPage) {
      finish('denied');
    }
  });

  async function openPage(intents: readonly IntentRequest[]) {
    isPageOpen.current = true;
    try {
      await runtime.device.intents.startActivity(intents);
    } catch {
      isPageOpen.current = false;
      setStep('pageUnavailable');
    }
  }

  async function showDialog(runtimeKey: RuntimePermissionKey) {
    // The settings page is also the way forward when the dialog fails to show.
    const answer = await runtime.device.permissions
      .request(runtimeKey)
      .catch(() => 'blocked' as const);
    if (answer === 'blocked') {
      setStep('dialogBlocked');
      return;
    }
    await runtime.mirrors.permissions.refresh();
    finish(answer);
  }

  function proceed() {
    if (step === 'restricted') {
      openPage([APP_INFO_INTENT]);
    } else if (step === 'explanation' && isRuntimePermission(key)) {
      showDialog(key);
    } else {
      openPage(PERMISSION_PAGES[key]);
    }
  }

  return {step, proceed, showRestrictedHelp: () => setStep('restricted')};
}
