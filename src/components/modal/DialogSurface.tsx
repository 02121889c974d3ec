import type {ReactNode} from 'react';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../theme/ColorsContext';
import {GUTTER, RADIUS, SPACING} from '../../theme/dimensions';

interface DialogSurfaceProps {
  label: string;
  progress: Animated.Value;
  children: ReactNode;
}

export function DialogSurface({label, progress, children}: DialogSurfaceProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scale = progress.interpolate({inputRange: [0, 1], outputRange: [0.94, 1]});

  return (
    <View style={[styles.container, {marginTop: insets.top, marginBottom: insets.bottom}]}>
      <Animated.View
        role="alertdialog"
        aria-label={label}
        style={[
          styles.dialog,
          {backgroundColor: colors.raised, opacity: progress, transform: [{scale}]},
        ]}
      >
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  dialog: {width: '100%', maxWidth: 340, flexShrink: 1, borderRadius: RADIUS.sheet},
  scrollView: {flexGrow: 0},
  content: {gap: SPACING.xl, padding: SPACING.xl},
});
