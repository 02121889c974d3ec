import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {ModalHost} from '../components/modal/ModalHost';
import {PermissionSheet} from '../screens/permission/PermissionSheet';
import {usePermissionRequests} from '../screens/permission/usePermissionRequests';
import {RequestPermissionContext} from '../screens/permission/useRequestPermission';
import {PanelFlowProvider} from '../screens/shared/PanelFlowProvider';
import {useColors} from '../theme/ColorsContext';
import {StackNavigator} from './StackNavigator';

/** The navigator with the sheets above it. A sheet's content can navigate and request permissions. */
export function AppShell() {
  const {background} = useColors();
  const {request, requestPermission} = usePermissionRequests();
  const navigationTheme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <PanelFlowProvider>
        <RequestPermissionContext value={requestPermission}>
          <ModalHost>
            <StackNavigator />
            {request && <PermissionSheet key={request.id} request={request} />}
          </ModalHost>
        </RequestPermissionContext>
      </PanelFlowProvider>
    </NavigationContainer>
  );
}
