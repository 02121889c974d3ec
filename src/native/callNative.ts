import {DEVICE_ERROR_CODES, DeviceError} from '../device/DeviceError';

function toDeviceError(error: unknown): DeviceError {
  const nativeCode = error instanceof Error && 'code' in error ? error.code : null;
  const code = DEVICE_ERROR_CODES.find(known => known === nativeCode) ?? 'unavailable';
  return new DeviceError(code, error instanceof Error ? error.message : String(error));
}

/** Runs a call into a native module or library and turns any failure into a `DeviceError`. */
export async function callNative<Result>(call: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw toDeviceError(error);
  }
}
