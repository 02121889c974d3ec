export interface PickedDocument {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Files that the user chooses in the system's file picker. */
export interface Documents {
  /** Waits for the user to choose a location, and writes UTF-8. False on cancel. */
  saveText(fileName: string, text: string): Promise<boolean>;
  /** Waits for the user. Null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Decodes the file as UTF-8. A byte order mark may remain. */
  readText(uri: string): Promise<string>;
}
