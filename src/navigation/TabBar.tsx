import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {SnackbarAnchor} from '../components/snackbar/SnackbarAnchor';
import {useColors} from '../theme/ColorsContext';
import {CONTENT_COLUMN} from '../theme/dimensions';
import {TabBarItem} from './TabBarItem';

export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps) {
  const colors = useColors();
  const isFocused = useIsFocused();

  function selectTab({key, name}: {key: string; name: string}) {
    // `useScrollToTop` listens for this event.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <SnackbarAnchor
      isActive={isFocused}
      style={{
        backgroundColor: colors.surface,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View role="tablist" style={styles.items}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            title={route.name}
            renderIcon={descriptors[route.key]?.options.tabBarIcon}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </SnackbarAnchor>
  );
}

const styles = StyleSheet.create({items: {...CONTENT_COLUMN, flexDirection: 'row'}});
