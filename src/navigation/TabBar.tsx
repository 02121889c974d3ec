import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLandscape} from '../screens/shared/useIsLandscape';
import {useColors} from '../theme/ColorsContext';
import {CONTENT_COLUMN, SPACING, TAB_RAIL_WIDTH} from '../theme/dimensions';
import {TabBarItem} from './TabBarItem';

export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps) {
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isRail = useIsLandscape();

  function selectTab({key, name}: {key: string; name: string}) {
    // `useScrollToTop` listens for this event.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  const items = state.routes.map((route, index) => (
    <TabBarItem
      key={route.key}
      title={route.name}
      renderIcon={descriptors[route.key]?.options.tabBarIcon}
      isSelected={index === state.index}
      onPress={() => selectTab(route)}
    />
  ));
  const frameStyle = {
    backgroundColor: colors.surface,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  if (isRail) {
    return (
      <View style={[styles.railFrame, frameStyle, {paddingTop: insets.top}]}>
        <View role="tablist" style={styles.rail}>
          {items}
        </View>
      </View>
    );
  }
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[frameStyle, {paddingRight: insets.right}]}
    >
      <View role="tablist" style={styles.bar}>
        {items}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {...CONTENT_COLUMN, flexDirection: 'row'},
  railFrame: {justifyContent: 'center'},
  rail: {width: TAB_RAIL_WIDTH, gap: SPACING.sm},
});
