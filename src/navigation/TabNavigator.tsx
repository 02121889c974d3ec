import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {Icon} from '../components/Icon';
import type {IconName} from '../domain/icon';
import {HomeScreen} from '../screens/home/HomeScreen';
import {ProfilesScreen} from '../screens/profiles/ProfilesScreen';
import type {TabParamList} from '../screens/routes';
import {useIsLandscape} from '../screens/shared/useIsLandscape';
import {ThemesScreen} from '../screens/themes/ThemesScreen';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {tabBarIcon: ({color, size}) => <Icon name={icon} color={color} size={size} />};
}

export function TabNavigator() {
  const tabBarPosition = useIsLandscape() ? 'left' : 'bottom';

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false, tabBarPosition}}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} options={createTabOptions('home')} />
      <Tab.Screen
        name="Themes"
        getComponent={() => ThemesScreen}
        options={createTabOptions('droplet')}
      />
      <Tab.Screen
        name="Profiles"
        getComponent={() => ProfilesScreen}
        options={createTabOptions('sliders')}
      />
    </Tab.Navigator>
  );
}
