export type Unsubscribe = () => void;

/**
 * Device state that can change outside the app. Subscribe first, then call `getState`: an event
 * emitted before the subscription is not replayed.
 */
export interface Observable<State> {
  getState(): Promise<State>;
  subscribe(listener: (state: State) => void): Unsubscribe;
}
