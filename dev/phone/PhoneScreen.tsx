import {useEffect, useEffectEvent, useState} from 'react';
import type {Simulator} from '../simulator/startSimulator';
import {usePhoneChanges} from '../simulator/usePhoneChanges';
import {AppWindow} from './AppWindow';
import {EdgeHandle} from './EdgeHandle';
import {Launcher} from './Launcher';
import {OtherApp} from './OtherApp';
import {PanelWindow} from './PanelWindow';
import './phone.css';
import {PromptDialog} from './PromptDialog';
import {Shade} from './Shade';
import {SystemBars} from './SystemBars';
import {SystemPage} from './SystemPage';

/** The simulated phone's windows, from back to front. It fills the browser window. */
export function PhoneScreen({simulator}: {simulator: Simulator}) {
  const {phone, runtime, processId} = simulator;
  usePhoneChanges(phone);
  const [isShadeOpen, setShadeOpen] = useState(false);
  const surface = phone.screen.getForeground();
  const prompt = phone.prompts.getCurrent();
  const isPanelAttached = phone.overlay.getState().panelPhase !== 'closed';
  const isSurfaceCovered = isPanelAttached || isShadeOpen || prompt !== null;

  const handleKeyDown = useEffectEvent(({key}: KeyboardEvent) => {
    if (key === 'Escape' && isShadeOpen) {
      setShadeOpen(false);
    } else if (key === 'Escape') {
      simulator.pressBack();
    }
  });
  useEffect(() => {
    // The capture phase, because react-native-web's TextInput stops the event's propagation.
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);

  function toggleShade() {
    // The shade takes the window focus, as Recents does, which closes the panel.
    phone.screen.pressRecents();
    setShadeOpen(!isShadeOpen);
  }

  function pressHome() {
    setShadeOpen(false);
    phone.screen.pressHome();
  }

  return (
    <main className="phone">
      <div inert={isSurfaceCovered} aria-hidden={isSurfaceCovered}>
        <AppWindow key={processId} phone={phone} runtime={runtime} />
        {surface.type === 'launcher' && <Launcher phone={phone} />}
        {surface.type === 'app' && <OtherApp phone={phone} packageName={surface.packageName} />}
        {surface.type === 'systemPage' && <SystemPage phone={phone} page={surface} />}
      </div>
      <EdgeHandle phone={phone} />
      <PanelWindow key={processId} phone={phone} runtime={runtime} />
      {prompt && <PromptDialog prompt={prompt} />}
      {isShadeOpen && <Shade phone={phone} onClose={() => setShadeOpen(false)} />}
      <SystemBars phone={phone} onToggleShade={toggleShade} onHome={pressHome} />
      {!phone.screen.isOn() && (
        <button className="layer screen-off" onClick={() => phone.screen.turnOn()}>
          Tap to wake
        </button>
      )}
    </main>
  );
}
