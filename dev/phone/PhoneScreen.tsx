import {useStore} from 'zustand';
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
  const {phone, runtime, processId, shadeStore} = simulator;
  usePhoneChanges(phone);
  const isShadeOpen = useStore(shadeStore, shade => shade.isOpen);
  const surface = phone.screen.getForeground();
  const prompt = phone.prompts.getCurrent();
  const isPanelAttached = phone.overlay.getState().panelPhase !== 'closed';
  const isSurfaceCovered = isPanelAttached || isShadeOpen || prompt !== null;

  function toggleShade() {
    // The shade takes the window focus, as Recents does, which closes the panel.
    phone.screen.pressRecents();
    shadeStore.setState({isOpen: !isShadeOpen});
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
      {isShadeOpen && <Shade phone={phone} onClose={() => shadeStore.setState({isOpen: false})} />}
      <SystemBars phone={phone} onToggleShade={toggleShade} onHome={simulator.pressHome} />
      {!phone.screen.isOn() && (
        <button className="layer screen-off" onClick={() => phone.screen.turnOn()}>
          Tap to wake
        </button>
      )}
    </main>
  );
}
