import {useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {ReducedMotionProvider} from '../components/ReducedMotionProvider';
import type {Runtime} from '../services/runtime';
import {RuntimeProvider} from '../services/RuntimeProvider';
import {PanelErrorCard} from './overlay/PanelErrorCard';
import {ThemedPanel} from './overlay/ThemedPanel';

/** A typical phone, until the first layout. `Dimensions` is stale without an Activity. */
const INITIAL_SIZE = {width: 360, height: 800};

/** Without initial metrics the provider renders nothing until the window is first attached. */
const INITIAL_METRICS = {
  frame: {x: 0, y: 0, ...INITIAL_SIZE},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

function renderErrorCard(reset: () => void) {
  return <PanelErrorCard onRetry={reset} />;
}

/** The root of the overlay window. It mounts once, before the first open, and stays mounted. */
export function PanelRoot({runtime}: {runtime: Runtime}) {
  const [size, setSize] = useState(INITIAL_SIZE);

  function updateSize({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.width > 0 && (layout.width !== size.width || layout.height !== size.height)) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return (
    <RuntimeProvider runtime={runtime}>
      <ReducedMotionProvider>
        <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
          <View style={styles.window} onLayout={updateSize}>
            <ErrorBoundary fallback={renderErrorCard}>
              <ThemedPanel {...size} />
            </ErrorBoundary>
          </View>
        </SafeAreaProvider>
      </ReducedMotionProvider>
    </RuntimeProvider>
  );
}

const styles = StyleSheet.create({window: {flex: 1}});
