import {createContext, useContext} from 'react';

/** A panel flow is a task that the panel sent the user into the app for, such as a grant. */
export interface PanelFlow {
  /** No ad shows while this is true. At launch it is true until `markLaunchHandled` is called. */
  isActive: boolean;
  /**
   * Stable. The returned function ends the flow and reveals the app that the user was in, which can
   * be this one, unless a later flow has replaced it. `onReturn` is called once that app shows.
   */
  begin(onReturn?: () => Promise<void>): () => void;
  /** Stable. Ends the flow and stays in the app. */
  cancel(): void;
  /** Stable. Reports that the flow that the app was launched for, if any, has begun. */
  markLaunchHandled(): void;
}

export const PanelFlowContext = createContext<PanelFlow | null>(null);

export function usePanelFlow(): PanelFlow {
  const panelFlow = useContext(PanelFlowContext);
  if (!panelFlow) {
    throw new Error('usePanelFlow was called outside a PanelFlowProvider');
  }
  return panelFlow;
}
