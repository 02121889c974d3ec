export const APPLICATION_ID = 'app.sidelight';

/** An Android Intent that starts an Activity. */
export interface IntentRequest {
  action?: string;
  /** `package/class`, as `ComponentName.unflattenFromString` reads it. */
  component?: string;
  /** Starts the phone's main app of this category (`Intent.makeMainSelectorActivity`). */
  selectorCategory?: string;
  data?: string;
  extras?: Record<string, string>;
}
