import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SnackbarAnchor} from '../../components/snackbar/SnackbarAnchor';
import {Text} from '../../components/Text';
import {CONTENT_COLUMN, GUTTER, SPACING, TAB_RAIL_WIDTH} from '../../theme/dimensions';
import {ScreenBody, type ScreenBodyProps} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';
import {useIsLandscape} from './useIsLandscape';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Stays in view above the tab bar. It brings its own vertical spacing. */
  footer?: ReactNode;
}

export function TabScreen({title, actions, footer, isScrollable = true, children}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = useBottomTabBarHeight();
  // In landscape the tab bar is a side rail, which does not cover the bottom inset.
  const isBesideRail = useIsLandscape();
  const paddingBottom = isBesideRail ? insets.bottom : 0;

  return (
    <ScreenFrame isBesideRail={isBesideRail}>
      <View style={[styles.header, isScrollable && CONTENT_COLUMN]}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <ScreenBody isScrollable={isScrollable}>{children}</ScreenBody>
      <SnackbarAnchor
        isActive={isFocused}
        bottomOffset={isBesideRail ? 0 : tabBarHeight}
        leftOffset={isBesideRail ? insets.left + TAB_RAIL_WIDTH : 0}
        style={[styles.footer, {paddingBottom}]}
      >
        {footer}
      </SnackbarAnchor>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
  },
  title: {flex: 1},
  footer: {...CONTENT_COLUMN, paddingHorizontal: GUTTER},
});
