import {useState} from 'react';
import {Row} from '../../../components/Row';
import {useSnackbar} from '../../../components/useSnackbar';
import {useDevice} from '../../../device/DeviceContext';
import {useDeviceState} from '../../../services/hooks';
import {StepsSheet} from './StepsSheet';

const TITLE = 'Add to Quick Settings';

const MANUAL_STEPS = [
  'Swipe down twice from the top of the screen.',
  'Tap the pencil or Edit.',
  "Find Sidelight's “Open panel” and drag it in with your other tiles.",
];

const RESULT_TEXTS = {
  added: 'Added to Quick Settings',
  alreadyAdded: 'Already in Quick Settings',
};

export function QuickSettingsRow() {
  const {homeWidgets} = useDevice();
  const showSnackbar = useSnackbar();
  const canRequestTile = useDeviceState(snapshot => snapshot.homeWidgets?.canRequestTile);
  const [areStepsShown, setAreStepsShown] = useState(false);

  async function addTile() {
    const result = canRequestTile ? await homeWidgets.requestAddTile().catch(() => null) : null;
    if (result === null) {
      setAreStepsShown(true);
    } else if (result !== 'declined') {
      showSnackbar({text: RESULT_TEXTS[result]});
    }
  }

  return (
    <>
      <Row icon="sliders" title={TITLE} subtitle="A tile that opens your panel" onPress={addTile} />
      {areStepsShown && (
        <StepsSheet title={TITLE} steps={MANUAL_STEPS} onClose={() => setAreStepsShown(false)} />
      )}
    </>
  );
}
