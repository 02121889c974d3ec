import type {RadioKey} from '../domain/tileKeys';
import type {Observable} from './Observable';

/** `unknown`: the hardware exists but Android does not report its state. */
export type RadioStatus = 'on' | 'off' | 'unknown' | 'unsupported';

export type ConnectivityState = Record<RadioKey, RadioStatus>;

export interface Connectivity extends Observable<ConnectivityState> {
  /**
   * Works for Wi-Fi through API 28 and Bluetooth through API 32; otherwise `unsupported`.
   * A radio that is still turning on or off reports the status that it is moving to.
   */
  setEnabled(radio: RadioKey, isOn: boolean): Promise<ConnectivityState>;
}
