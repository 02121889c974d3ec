/** A short message for the user about an action that did not go as asked. */
export interface Notice {
  message: string;
  action?: {label: string; run(): Promise<Notice | void>};
}
