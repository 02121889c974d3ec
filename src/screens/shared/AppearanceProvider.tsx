import {useEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useData} from '../../services/hooks';
import {ignoreFailure} from '../../services/ignoreFailure';
import {DARK_COLORS, LIGHT_COLORS} from '../../theme/colors';
import {ColorsContext} from '../../theme/ColorsContext';

export function AppearanceProvider({children}: {children: ReactNode}) {
  const {appWindow} = useDevice();
  const appearance = useData(({settings}) => settings.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => ignoreFailure(appWindow.setAppearance(appearance)), [appWindow, appearance]);

  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorsContext>
  );
}
