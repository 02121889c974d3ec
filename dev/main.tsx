import {createRoot} from 'react-dom/client';
import './base.css';
import './fonts.css';
import {PhoneScreen} from './phone/PhoneScreen';
import {parsePreviewOptions} from './previewOptions';
import {startSimulator} from './simulator/startSimulator';
import {Workbench} from './workbench/Workbench';

const PHONE_SIZE_QUERY = '(max-width: 700px), (max-height: 500px)';

function handleKeyDown({key}: KeyboardEvent) {
  if (key === 'Escape') {
    window.sidelight?.pressBack();
  }
}

async function startPreview() {
  const options = parsePreviewOptions(location.search);
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  if (options.hasFrame && !matchMedia(PHONE_SIZE_QUERY).matches) {
    root.render(<Workbench options={options} />);
    return;
  }

  // Text that is measured before its font has loaded would report the wrong layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const simulator = await startSimulator(options);
  root.render(<PhoneScreen simulator={simulator} />);
  window.sidelight = simulator;
  window.frameElement?.dispatchEvent(new Event('simulatorstart'));
}

// The capture phase, because react-native-web's TextInput stops the event's propagation.
window.addEventListener('keydown', handleKeyDown, true);
startPreview().catch(error => {
  document.body.textContent = `The preview could not start. ${error}`;
  throw error;
});
