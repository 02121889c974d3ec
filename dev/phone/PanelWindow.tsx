import {useMemo} from 'react';
import {PanelRoot} from '../../src/panel/PanelRoot';
import type {Runtime} from '../../src/services/runtime';
import {Layer} from './Layer';
import type {PhoneProps} from './PhoneProps';

export function PanelWindow({phone, runtime}: PhoneProps & {runtime: Runtime}) {
  const {panelPhase, isWindowBlurEnabled} = phone.overlay.getState();
  const blurRadius =
    panelPhase === 'open' && isWindowBlurEnabled ? phone.overlay.getWindowBlurRadius() : 0;
  // Memoized so that a change of the simulated phone does not render the panel again.
  const panel = useMemo(() => <PanelRoot runtime={runtime} />, [runtime]);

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
