import {Images} from 'react-native-nitro-image';
import {getDefaultCameraDevice} from 'react-native-vision-camera';
import {createBarcodeScanner} from 'react-native-vision-camera-barcode-scanner';
import type {QrCodes} from '../device/QrCodes';
import {callNative} from './callNative';
import {getBarcodeTexts} from './getBarcodeTexts';
import {withPickedImage} from './withPickedImage';

// A phone screenshot keeps its resolution, which a dense code needs.
const MAX_PICTURE_SIZE_PX = 3200;

async function scanFile(uri: string): Promise<string[]> {
  const image = await Images.loadFromFileAsync(uri);
  const scanner = createBarcodeScanner({barcodeFormats: ['qr-code']});
  try {
    return getBarcodeTexts(await scanner.scanCodesInImageAsync(image));
  } finally {
    scanner.dispose();
    image.dispose();
  }
}

export const androidQrCodes: QrCodes = {
  hasCamera: () => callNative(async () => (await getDefaultCameraDevice('back')) !== undefined),
  scanPicture: () => callNative(() => withPickedImage(MAX_PICTURE_SIZE_PX, scanFile)),
};
