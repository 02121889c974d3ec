import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, SPACING} from '../../theme/dimensions';
import {Snackbar} from './Snackbar';
import {
  SnackbarContext,
  type Clearance,
  type SnackbarController,
  type SnackbarMessage,
} from './SnackbarContext';

export function SnackbarHost({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const [current, setCurrent] = useState<{key: number; message: SnackbarMessage} | null>(null);
  const [clearances, setClearances] = useState<Clearance[]>([]);

  const controller = useMemo<SnackbarController>(
    () => ({
      show: message => setCurrent(previous => ({key: (previous?.key ?? 0) + 1, message})),
      hide: message => setCurrent(shown => (shown?.message === message ? null : shown)),
      addClearance(clearance) {
        setClearances(all => [...all, clearance]);
        return () => setClearances(all => all.filter(other => other !== clearance));
      },
    }),
    [],
  );
  const dismiss = useCallback(() => setCurrent(null), []);
  const bottom = Math.max(insets.bottom, ...clearances.map(clearance => clearance.bottom));
  const left = Math.max(insets.left, ...clearances.map(clearance => clearance.left));

  return (
    <SnackbarContext value={controller}>
      <View style={styles.content}>
        {children}
        <View
          aria-live="polite"
          collapsable={false}
          style={[styles.region, {bottom, left, right: insets.right}]}
        >
          {current && <Snackbar key={current.key} message={current.message} onDismiss={dismiss} />}
        </View>
      </View>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  region: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
});
