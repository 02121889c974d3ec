import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ThemeFilter} from '../domain/themes/filterThemes';
import type {SharedTheme} from '../domain/themes/sharedTheme';
import type {ShortcutKey} from '../domain/tileKeys';

export type TabParamList = {
  Home: undefined;
  Themes: {filter?: ThemeFilter} | undefined;
  Profiles: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without either parameter, it starts a new theme from the active one. */
  ThemeEditor: {themeId?: string; importedTheme?: SharedTheme};
  ThemeImport: undefined;
  /** `launchId` differs for each launch from the panel. */
  Scanner: {launchId: string};
  ShortcutApp: {launchId: string; shortcutKey: ShortcutKey};
  LayoutEditor: undefined;
  /** Without `profileId`, it starts a new profile. */
  ProfileEditor: {profileId?: string; isAddingSchedule?: boolean};
  SetupCheck: undefined;
  Guide: undefined;
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
  Handle: undefined;
  /** `themeId` is the locked theme to feature. */
  Pro: {themeId?: string};
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

// Types `useNavigation()` in every screen.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
