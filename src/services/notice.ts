/** A short message for the user about an action that did not go as asked. */
export interface Notice {
  message: string;
  /** The cause of a failure in a word or three, for a cell of the home-screen widget. */
  shortMessage?: string;
  action?: {label: string; run(): Promise<Notice | void>};
}
