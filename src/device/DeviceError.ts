export const DEVICE_ERROR_CODES = ['unsupported', 'permission', 'unavailable'] as const;

/**
 * `unsupported`: this phone can never do it. `permission`: a grant is missing.
 * `unavailable`: it failed this time and may work later.
 */
export type DeviceErrorCode = (typeof DEVICE_ERROR_CODES)[number];

export class DeviceError extends Error {
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, message: string) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): DeviceErrorCode {
  return error instanceof DeviceError ? error.code : 'unavailable';
}
