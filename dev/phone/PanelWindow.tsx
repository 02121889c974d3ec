import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';
import {PanelRoot} from '../../src/panel/PanelRoot';
import type {Runtime} from '../../src/services/runtime';
import {Layer} from './Layer';
import type {PhoneProps} from './PhoneProps';

export function PanelWindow({phone, runtime}: PhoneProps & {runtime: Runtime}) {
  const {panelPhase, isWindowBlurEnabled} = phone.overlay.getState();
  const blurRadius =
    panelPhase === 'open' && isWindowBlurEnabled ? phone.overlay.getWindowBlurRadius() : 0;
  // Android calls onLayout when a view moves, but react-native-web only when it resizes. A new key
  // mounts the panel again whenever it can have moved, so that it reports its current bounds.
  const {width, height} = useWindowDimensions();
  const position = useStore(runtime.dataStore, data => data.settings.panelPosition);
  const layoutKey = `${position} ${width}x${height}`;
  // Memoized so that a change of the simulated phone does not render the panel again.
  const panel = useMemo(
    () => <PanelRoot key={layoutKey} runtime={runtime} />,
    [layoutKey, runtime],
  );

  return (
    <Layer
      label="Panel window"
      className="panel-window"
      isVisible={panelPhase !== 'closed'}
      style={{backdropFilter: `blur(${blurRadius}px)`}}
      onPointerDownCapture={event => phone.overlay.tapAt(event.clientX, event.clientY)}
    >
      {panel}
    </Layer>
  );
}
