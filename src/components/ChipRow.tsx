import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GUTTER, SPACING} from '../theme/dimensions';

interface ChipRowProps {
  /** Names the set for TalkBack. */
  label: string;
  /** Keeps one line that scrolls from edge to edge and brings its own gutter. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({label, isScrollable = false, children}: ChipRowProps) {
  if (!isScrollable) {
    return (
      <View role="group" aria-label={label} style={styles.wrapping}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  scrollView: {flexGrow: 0, flexShrink: 0},
  line: {columnGap: SPACING.sm, paddingHorizontal: GUTTER},
});
