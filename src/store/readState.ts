import type {Mirror} from './mirror';

/** Asks the device again, since a background process can miss events. Null when the read fails. */
export async function readState<State>(mirror: Mirror<State>): Promise<State | null> {
  mirror.refresh();
  return mirror.readFresh().catch(() => null);
}
