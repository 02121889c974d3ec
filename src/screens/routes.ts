import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ThemeFilter} from '../domain/themes/filterThemes';

export type TabParamList = {
  Home: undefined;
  Themes: {filter?: ThemeFilter} | undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `themeId`, it starts a new theme from the active one. */
  ThemeEditor: {themeId?: string};
  SetupCheck: undefined;
  Guide: undefined;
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
