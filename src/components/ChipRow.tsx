import type {ComponentRef, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GUTTER, SPACING} from '../theme/dimensions';

interface ChipRowProps {
  /** Names the set for TalkBack. */
  label: string;
  /** Keeps one line that scrolls from edge to edge and brings its own gutter. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

export function ChipRow({label, isScrollable = false, scrollViewRef, children}: ChipRowProps) {
  if (!isScrollable) {
    return (
      <View role="group" aria-label={label} style={styles.wrapping}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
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
