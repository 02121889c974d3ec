export interface Sharing {
  copyText(text: string): Promise<void>;
  readClipboard(): Promise<string>;
  /** Opens the system share sheet and waits for the user. A dismissal is not a failure. */
  shareText(text: string): Promise<void>;
}
