import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {BOTTOM_FADE_HEIGHT, BottomFade} from '../../components/BottomFade';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';

export interface ScreenBodyProps {
  /**
   * By default the children scroll in a centered column with gutters and 16 dp gaps. When false,
   * they fill the screen's whole width and bring their own list or layout.
   */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenBody({isScrollable = true, children}: ScreenBodyProps) {
  if (!isScrollable) {
    return <View style={styles.fill}>{children}</View>;
  }
  return (
    <View style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <BottomFade />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: BOTTOM_FADE_HEIGHT,
  },
});
