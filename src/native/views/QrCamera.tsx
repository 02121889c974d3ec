import {Camera} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {QrCameraProps} from '../../device/views';
import {getBarcodeTexts} from '../getBarcodeTexts';

// The hook creates a new scanner whenever the identity of this array changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrCamera({isActive, onCode, onError, style}: QrCameraProps) {
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => getBarcodeTexts(barcodes).forEach(text => onCode(text)),
    onError,
  });
  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[scannerOutput]}
      onError={onError}
      // The default SurfaceView follows neither rounded corners nor screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      style={style}
    />
  );
}
