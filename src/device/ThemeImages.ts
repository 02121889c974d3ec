/** Theme backgrounds, kept as files in the app's private storage. */
export interface ThemeImages {
  /** Waits for the user to pick from the gallery, and stores a downscaled copy. Null on cancel. */
  pickImage(): Promise<string | null>;
  /** The ARGB pixels of a thumbnail of at most 48×48. */
  readPixels(uri: string): Promise<number[]>;
  listImages(): Promise<string[]>;
  deleteImage(uri: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Stores a new image and resolves with its URI. */
  writeBase64(base64: string): Promise<string>;
}
