import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ReducedMotionProvider} from './components/ReducedMotionProvider';
import {SnackbarHost} from './components/snackbar/SnackbarHost';
import type {ActivityViews} from './device/views';
import {AppShell} from './navigation/AppShell';
import {ActivityViewsContext} from './screens/shared/ActivityViewsContext';
import {AppearanceProvider} from './screens/shared/AppearanceProvider';
import {RecoveryScreen} from './screens/shared/RecoveryScreen';
import type {Runtime} from './services/runtime';
import {RuntimeProvider} from './services/RuntimeProvider';

interface AppProps {
  runtime: Runtime;
  activityViews: ActivityViews;
}

const renderRecoveryScreen = (reset: () => void) => <RecoveryScreen onRestart={reset} />;

export function App({runtime, activityViews}: AppProps) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <RuntimeProvider runtime={runtime}>
          <ActivityViewsContext value={activityViews}>
            <AppearanceProvider>
              <ReducedMotionProvider>
                <ErrorBoundary fallback={renderRecoveryScreen}>
                  {/* Android does not resize an edge-to-edge window for the keyboard. */}
                  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    <SnackbarHost>
                      <AppShell />
                    </SnackbarHost>
                  </KeyboardAvoidingView>
                </ErrorBoundary>
              </ReducedMotionProvider>
            </AppearanceProvider>
          </ActivityViewsContext>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
