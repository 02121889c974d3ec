export interface QrCodes {
  hasCamera(): Promise<boolean>;
  /** Waits for the user to pick from the gallery, and decodes its QR codes. Null on cancel. */
  scanPicture(): Promise<string[] | null>;
}
