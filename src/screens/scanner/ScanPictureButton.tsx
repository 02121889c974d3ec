import {Button} from '../../components/Button';
import {useSnackbar} from '../../components/useSnackbar';
import {useDevice} from '../../device/DeviceContext';

interface ScanPictureButtonProps {
  /** For the app bar: a text button. */
  isCompact?: boolean;
  onCodes(texts: string[]): void;
}

/** Decodes a picture from the gallery. `onCodes` gets at least one text. */
export function ScanPictureButton({isCompact = false, onCodes}: ScanPictureButtonProps) {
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

  return (
    <Button
      title="Scan a picture"
      icon="image"
      variant={isCompact ? 'text' : 'tonal'}
      isCompact={isCompact}
      onPress={scanPicture}
    />
  );
}
