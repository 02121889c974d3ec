import type {Observable} from './Observable';

export interface TorchState {
  isSupported: boolean;
  /** False while a camera app holds the flash. */
  isAvailable: boolean;
  isOn: boolean;
  level: number;
  /** 1 on a phone without strength levels. */
  maxLevel: number;
}

export interface Torch extends Observable<TorchState> {
  setEnabled(isOn: boolean): Promise<TorchState>;
  /** Turns the torch on at `level`, from 1 to `maxLevel`. */
  setLevel(level: number): Promise<TorchState>;
}
