import {useCallback, useRef, useState} from 'react';
import {useSnackbar} from '../../components/useSnackbar';
import {createId} from '../../domain/fields';
import type {PermissionKey} from '../../domain/permission';
import {PERMISSION_CATALOG} from '../../domain/permissionCatalog';
import {canBeRestricted} from '../../domain/permissionPages';
import {useRuntime} from '../../services/hooks';
import {readGrant} from '../../services/readGrant';
import type {PermissionOutcome, PermissionRequest, PermissionStep} from './permissionRequest';
import type {RequestPermission} from './useRequestPermission';

/** Holds the one request in progress. A new request ends the previous one as not granted. */
export function usePermissionRequests() {
  const runtime = useRuntime();
  const showSnackbar = useSnackbar();
  const [request, setRequest] = useState<PermissionRequest | null>(null);
  const pendingRequest = useRef<PermissionRequest | null>(null);
  const deniedKeys = useRef(new Set<PermissionKey>());

  const showSheet = useCallback((key: PermissionKey, initialStep: PermissionStep) => {
    pendingRequest.current?.finish('dismissed');
    return new Promise<PermissionOutcome>(resolve => {
      const nextRequest: PermissionRequest = {
        id: createId(),
        key,
        initialStep,
        wasDenied: deniedKeys.current.has(key),
        finish(outcome) {
          setRequest(current => (current === nextRequest ? null : current));
          resolve(outcome);
        },
      };
      pendingRequest.current = nextRequest;
      setRequest(nextRequest);
    });
  }, []);

  const requestPermission = useCallback<RequestPermission>(
    async key => {
      if (await readGrant(runtime, key)) {
        return true;
      }
      const outcome = await showSheet(key, 'explanation');
      if (outcome === 'denied') {
        deniedKeys.current.add(key);
        const helpAction = {title: 'Get help', onPress: () => showSheet(key, 'restricted')};
        showSnackbar({
          text: `“${PERMISSION_CATALOG[key].name}” is still off.`,
          action: canBeRestricted(key, runtime.device.info.apiLevel) ? helpAction : undefined,
        });
      }
      return outcome === 'granted';
    },
    [runtime, showSheet, showSnackbar],
  );

  return {request, requestPermission};
}
