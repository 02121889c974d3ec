import {type DeviceErrorCode, getErrorCode} from '../../device/DeviceError';
import type {Outcome} from '../../domain/profiles/applyReport';

/** `forced` also writes a value that the phone already shows. */
export type WriteMode = 'forced' | 'ifDifferent';

/** Resolves with the code that `write` failed with, or with null. */
export function attemptWrite(write: Promise<unknown>): Promise<DeviceErrorCode | null> {
  return write.then(() => null, getErrorCode);
}

const ERROR_OUTCOMES: Record<DeviceErrorCode, Outcome> = {
  permission: 'needsPermission',
  unsupported: 'unsupported',
  unavailable: 'unavailable',
};

/** The outcome of a setting whose final state is wrong or, unless `isReadable`, unknown. */
export function getFailureOutcome(errorCode: DeviceErrorCode | null, isReadable: boolean): Outcome {
  if (errorCode !== null) {
    return ERROR_OUTCOMES[errorCode];
  }
  return isReadable ? 'ignored' : 'unavailable';
}
