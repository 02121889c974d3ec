import isEqual from 'fast-deep-equal';
import {DeviceError, type DeviceErrorCode, getErrorCode} from '../device/DeviceError';
import type {Observable, Unsubscribe} from '../device/Observable';
import {createTaskQueue} from './createTaskQueue';

export interface MirrorWrite<State> {
  /** A queued write is dropped when a later one has the same channel. */
  channel: string;
  /** The state to show until the device answers. */
  predict(state: State): State;
  perform(): Promise<State>;
}

/** A local copy of one device module's state. */
export interface Mirror<State> {
  /** Follows the module's events. */
  connect(): Unsubscribe;
  /** Reads the state again. Never rejects: a failure is published as an error code. */
  refresh(): Promise<void>;
  /** The state once any refresh in flight has ended, predictions included. Rejects if unreadable. */
  readFresh(): Promise<State>;
  /**
   * Shows the prediction at once and performs the write, one at a time. Resolves with the state
   * read back, or with null when a later write replaced this one. A failure reverts and rejects.
   */
  write(write: MirrorWrite<State>): Promise<State | null>;
}

export function createMirror<State>(
  source: Observable<State>,
  publish: (state: State | undefined, errorCode: DeviceErrorCode | undefined) => void,
  {keepsStateOnFailure = false} = {},
): Mirror<State> {
  const enqueueWrite = createTaskQueue();
  const pendingWrites = new Map<string, MirrorWrite<State>>();
  let confirmedState: State | undefined;
  let publishedState: State | undefined;
  let errorCode: DeviceErrorCode | undefined;
  let latestSequence = 0;
  let confirmedSequence = 0;
  let latestRefresh = Promise.resolve();

  function publishState() {
    const state =
      confirmedState &&
      [...pendingWrites.values()].reduce<State>((last, {predict}) => predict(last), confirmedState);
    if (!isEqual(state, publishedState)) {
      publishedState = state;
    }
    publish(publishedState, errorCode);
  }

  /** An event, a write or a later read that arrives during a read is newer than that read. */
  function confirmState(sequence: number, state: State | undefined, code?: DeviceErrorCode) {
    if (sequence > confirmedSequence) {
      confirmedSequence = sequence;
      confirmedState = state;
      errorCode = code;
      publishState();
    }
  }

  function confirmNewState(state: State) {
    confirmState(++latestSequence, state);
  }

  function refresh() {
    const sequence = ++latestSequence;
    latestRefresh = source.getState().then(
      state => confirmState(sequence, state),
      (error: unknown) =>
        confirmState(
          sequence,
          keepsStateOnFailure ? confirmedState : undefined,
          getErrorCode(error),
        ),
    );
    return latestRefresh;
  }

  async function readFresh() {
    await latestRefresh;
    if (publishedState === undefined) {
      await refresh();
    }
    if (publishedState === undefined) {
      throw new DeviceError(errorCode ?? 'unavailable', 'getState failed, so the state is unknown');
    }
    return publishedState;
  }

  async function performIfLatest(pendingWrite: MirrorWrite<State>) {
    const isLatest = () => pendingWrites.get(pendingWrite.channel) === pendingWrite;
    if (!isLatest()) {
      return null;
    }
    try {
      const state = await pendingWrite.perform();
      confirmNewState(state);
      return state;
    } finally {
      if (isLatest()) {
        pendingWrites.delete(pendingWrite.channel);
        publishState();
      }
    }
  }

  function write(pendingWrite: MirrorWrite<State>) {
    pendingWrites.set(pendingWrite.channel, pendingWrite);
    publishState();
    return enqueueWrite(() => performIfLatest(pendingWrite));
  }

  return {connect: () => source.subscribe(confirmNewState), refresh, readFresh, write};
}
