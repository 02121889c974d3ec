import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from '../components/useReducedMotion';
import {GuideScreen} from '../screens/guide/GuideScreen';
import {HandleScreen} from '../screens/handle/HandleScreen';
import {ProScreen} from '../screens/pro/ProScreen';
import {LayoutEditorScreen} from '../screens/layoutEditor/LayoutEditorScreen';
import {LicensesScreen} from '../screens/licenses/LicensesScreen';
import {PrivacyScreen} from '../screens/privacy/PrivacyScreen';
import {ProfileEditorScreen} from '../screens/profiles/editor/ProfileEditorScreen';
import type {StackParamList} from '../screens/routes';
import {ScannerScreen} from '../screens/scanner/ScannerScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SetupCheckScreen} from '../screens/setupCheck/SetupCheckScreen';
import {ShortcutAppScreen} from '../screens/shortcutApp/ShortcutAppScreen';
import {ThemeEditorScreen} from '../screens/themeEditor/ThemeEditorScreen';
import {ThemeImportScreen} from '../screens/themeImport/ThemeImportScreen';
import {TabNavigator} from './TabNavigator';
import {useLaunchTargets} from './useLaunchTargets';

const Stack = createNativeStackNavigator<StackParamList>();

/** With Metro's inline requires, `getComponent` evaluates a screen's module on its first visit. */
export function StackNavigator() {
  const isMotionReduced = useReducedMotion();
  useLaunchTargets();

  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ThemeEditor" getComponent={() => ThemeEditorScreen} />
      <Stack.Screen name="LayoutEditor" getComponent={() => LayoutEditorScreen} />
      <Stack.Screen name="ThemeImport" getComponent={() => ThemeImportScreen} />
      <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
      <Stack.Screen name="ShortcutApp" getComponent={() => ShortcutAppScreen} />
      <Stack.Screen name="ProfileEditor" getComponent={() => ProfileEditorScreen} />
      <Stack.Screen name="SetupCheck" getComponent={() => SetupCheckScreen} />
      <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
      <Stack.Screen name="Handle" getComponent={() => HandleScreen} />
      <Stack.Screen name="Pro" getComponent={() => ProScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
    </Stack.Navigator>
  );
}
