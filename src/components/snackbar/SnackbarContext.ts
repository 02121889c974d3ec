import {createContext, useContext} from 'react';

export interface SnackbarMessage {
  text: string;
  action?: {title: string; onPress(): void};
}

/** Distances in dp from the window's edges. */
export interface Clearance {
  bottom: number;
  left: number;
}

export interface SnackbarController {
  show(message: SnackbarMessage): void;
  /** Does nothing once another message has replaced `message`. */
  hide(message: SnackbarMessage): void;
  /** Keeps the snackbar off the window's edges until the returned function is called. */
  addClearance(clearance: Clearance): () => void;
}

export const SnackbarContext = createContext<SnackbarController | null>(null);

export function useSnackbarController(): SnackbarController {
  const controller = useContext(SnackbarContext);
  if (!controller) {
    throw new Error('The snackbar was used outside a SnackbarHost');
  }
  return controller;
}
