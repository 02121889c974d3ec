import type {Observable} from './Observable';

export interface DndState {
  isOn: boolean;
}

export interface Dnd extends Observable<DndState> {
  /** From API 35, turning it off clears only this app's own rule, so `isOn` can stay true. */
  setEnabled(isOn: boolean): Promise<DndState>;
}
