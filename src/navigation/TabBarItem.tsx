import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {Animated, StyleSheet, View} from 'react-native';
import {PressTarget} from '../components/PressTarget';
import {Text} from '../components/Text';
import {useSpringValue} from '../components/useSpringValue';
import {useColors} from '../theme/ColorsContext';
import {RADIUS, SPACING} from '../theme/dimensions';

interface TabBarItemProps {
  title: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  isSelected: boolean;
  onPress(): void;
}

export function TabBarItem({title, renderIcon, isSelected, onPress}: TabBarItemProps) {
  const colors = useColors();
  const progress = useSpringValue(isSelected ? 1 : 0);
  const scaleX = progress.interpolate({inputRange: [0, 1], outputRange: [0.5, 1]});
  const color = isSelected ? colors.text : colors.textSecondary;

  return (
    <PressTarget
      role="tab"
      label={title}
      aria-selected={isSelected}
      pressedScale={0.94}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.iconFrame}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.pill,
            {backgroundColor: colors.fillStrong, opacity: progress, transform: [{scaleX}]},
          ]}
        />
        {renderIcon?.({focused: isSelected, color, size: 22})}
      </View>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    flexBasis: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  iconFrame: {width: 56, height: 32, alignItems: 'center', justifyContent: 'center'},
  pill: {borderRadius: RADIUS.pill},
  title: {fontWeight: '500'},
});
