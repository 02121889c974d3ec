import type {IntentRequest} from '../domain/intent';

export interface Intents {
  /**
   * Starts the first of `candidates` that the phone handles and allows. Fails with `unsupported`
   * when there is none.
   */
  startActivity(candidates: readonly IntentRequest[]): Promise<void>;
}
