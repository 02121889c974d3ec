import {useEffect, useMemo} from 'react';
import {Appearance} from 'react-native';
import {App} from '../../src/App';
import type {Runtime} from '../../src/services/runtime';
import {Layer} from './Layer';
import type {PhoneProps} from './PhoneProps';

export function AppWindow({phone, runtime}: PhoneProps & {runtime: Runtime}) {
  const {activityViews} = phone;
  const appearance = phone.appWindow.getAppearance();
  // Memoized so that a change of the simulated phone does not render the app again.
  const app = useMemo(
    () => <App runtime={runtime} activityViews={activityViews} />,
    [runtime, activityViews],
  );

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <Layer
      label="App window"
      className="app-window"
      isVisible={phone.screen.getForeground().type === 'ownApp'}
    >
      {app}
    </Layer>
  );
}
