import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useModalRegistry} from '../components/modal/ModalContext';
import {createId} from '../domain/fields';
import type {LaunchTarget} from '../domain/launchTarget';
import {PERMISSION_KEYS} from '../domain/permission';
import {SHORTCUT_KEYS} from '../domain/tileKeys';
import {useRequestPermission} from '../screens/permission/useRequestPermission';
import {usePanelFlow} from '../screens/shared/PanelFlowContext';
import {useRuntime} from '../services/hooks';
import {ignoreFailure} from '../services/ignoreFailure';
import {returnToRecorder} from '../services/recorder/recorderPermissions';

/** Shows what the panel, a widget or a notification opened the app for. */
export function useLaunchTargets(): void {
  const runtime = useRuntime();
  const {appWindow} = runtime.device;
  const navigation = useNavigation();
  const modals = useModalRegistry();
  const panelFlow = usePanelFlow();
  const {markLaunchHandled} = panelFlow;
  const requestPermission = useRequestPermission();

  const showTarget = useEffectEvent((target: LaunchTarget) => {
    panelFlow.cancel();
    modals.dismissAll();

    const permissionKey = PERMISSION_KEYS.find(key => target === `permission:${key}`);
    if (permissionKey) {
      const endFlow = panelFlow.begin(() => returnToRecorder(runtime, permissionKey));
      requestPermission(permissionKey).then(endFlow);
      return;
    }
    const shortcutKey = SHORTCUT_KEYS.find(key => target === `shortcut:${key}`);
    if (shortcutKey) {
      navigation.navigate('ShortcutApp', {launchId: createId(), shortcutKey}, {pop: true});
      return;
    }
    if (target === 'layout') {
      navigation.navigate('LayoutEditor', undefined, {pop: true});
      return;
    }
    if (target === 'pro') {
      navigation.navigate('Pro', {}, {pop: true});
      return;
    }
    if (target === 'settings') {
      navigation.navigate('Settings', undefined, {pop: true});
      return;
    }
    if (target === 'scanner') {
      navigation.navigate('Scanner', {launchId: createId()}, {pop: true});
      return;
    }
    navigation.navigate('Tabs', {screen: target === 'profiles' ? 'Profiles' : 'Home'}, {pop: true});
  });

  useEffect(() => {
    async function takeTarget() {
      const target = await appWindow.takeLaunchTarget();
      if (target) {
        showTarget(target);
      }
    }

    const unsubscribe = appWindow.subscribe(({isResumed}) => {
      if (isResumed) {
        ignoreFailure(takeTarget());
      }
    });
    ignoreFailure(takeTarget().finally(markLaunchHandled));
    return unsubscribe;
  }, [appWindow, markLaunchHandled]);
}
