import {Button} from '../../components/Button';
import {useSnackbar} from '../../components/useSnackbar';
import {useDevice} from '../../device/DeviceContext';

/** Decodes a picture from the gallery. `onCodes` gets at least one text. */
export function ScanPictureButton({onCodes}: {onCodes(texts: string[]): void}) {
  const {qrCodes} = useDevice();
  const showSnackbar = useSnackbar();

  function handleResult(texts: string[] | null) {
    if (texts?.length === 0) {
      showSnackbar({text: 'No QR code found in that picture.'});
    } else if (texts) {
      onCodes(texts);
    }
  }

  function scanPicture() {
    qrCodes
      .scanPicture()
      .then(handleResult, () => showSnackbar({text: "Couldn't read that picture. Try another."}));
  }

  return <Button title="Scan a picture" icon="image" onPress={scanPicture} />;
}
