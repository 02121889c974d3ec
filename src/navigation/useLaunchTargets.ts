import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useModalRegistry} from '../components/modal/ModalContext';
import {useDevice} from '../device/DeviceContext';
import type {LaunchTarget} from '../domain/launchTarget';
import {PERMISSION_KEYS} from '../domain/permission';
import {useRequestPermission} from '../screens/permission/useRequestPermission';
import {usePanelFlow} from '../screens/shared/PanelFlowContext';
import {ignoreFailure} from '../services/ignoreFailure';

/** Shows what the panel, a widget or a notification opened the app for. */
export function useLaunchTargets(): void {
  const {appWindow} = useDevice();
  const navigation = useNavigation();
  const modals = useModalRegistry();
  const panelFlow = usePanelFlow();
  const requestPermission = useRequestPermission();

  const showTarget = useEffectEvent((target: LaunchTarget) => {
    panelFlow.cancel();
    modals.dismissAll();

    const permissionKey = PERMISSION_KEYS.find(key => target === `permission:${key}`);
    if (permissionKey) {
      const endFlow = panelFlow.begin();
      requestPermission(permissionKey).then(endFlow);
      return;
    }
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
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
    ignoreFailure(takeTarget());
    return unsubscribe;
  }, [appWindow]);
}
