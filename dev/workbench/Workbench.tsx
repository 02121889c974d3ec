import {useCallback, useState} from 'react';
import {useColorScheme} from 'react-native';
import appIconUri from '../icon.svg';
import {Glyph} from '../phone/Glyph';
import {SwitchRow} from '../phone/SwitchRow';
import type {PreviewOptions} from '../previewOptions';
import type {Simulator} from '../simulator/startSimulator';
import {Controls} from './Controls';
import './workbench.css';

function getScreenUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set('frame', 'none');
  return url.href;
}

/**
 * The phone in a frame, beside its controls. The screen is an iframe, so the app's window size,
 * safe area and pointer coordinates are those of the phone.
 */
export function Workbench({options}: {options: PreviewOptions}) {
  const browserColorScheme = useColorScheme();
  const [simulator, setSimulator] = useState<Simulator>();
  const [isDark, setDark] = useState(browserColorScheme === 'dark');
  const [isLandscape, setLandscape] = useState(false);

  const connectScreen = useCallback((iframe: HTMLIFrameElement) => {
    function handleStart() {
      window.sidelight = iframe.contentWindow?.sidelight;
      setSimulator(window.sidelight);
    }
    iframe.addEventListener('simulatorstart', handleStart);
    return () => iframe.removeEventListener('simulatorstart', handleStart);
  }, []);

  return (
    <div className="workbench" data-dark={isDark}>
      <div className="device">
        <iframe
          ref={connectScreen}
          title="Simulated phone"
          src={getScreenUrl()}
          className={isLandscape ? 'landscape' : 'portrait'}
        />
        <nav>
          <button onClick={() => simulator?.pressBack()}>
            <Glyph name="chevron-left" size={16} /> Back
          </button>
          <button onClick={() => simulator?.pressHome()}>
            <Glyph name="circle" size={14} /> Home
          </button>
          <button onClick={() => setLandscape(!isLandscape)}>
            <Glyph name="rotate-cw" size={14} /> Rotate
          </button>
        </nav>
      </div>
      <aside>
        <h1>
          <img alt="" src={appIconUri} />
          Sidelight
        </h1>
        <p>
          The real app on a simulated Android phone. Turn on the control panel, then drag the handle
          in from the edge of the screen.
        </p>
        {simulator && (
          <Controls simulator={simulator} options={options}>
            <SwitchRow label="Dark mode" isOn={isDark} onChange={setDark} />
          </Controls>
        )}
      </aside>
    </div>
  );
}
