import type {Barcode} from 'react-native-vision-camera-barcode-scanner';

/** A barcode whose payload is binary has no `rawValue` and is left out. */
export function getBarcodeTexts(barcodes: readonly Barcode[]): string[] {
  return barcodes.flatMap(barcode => barcode.rawValue ?? []);
}
