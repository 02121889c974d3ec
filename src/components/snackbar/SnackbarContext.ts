import {createContext, useContext} from 'react';

export interface SnackbarMessage {
  text: string;
  action?: {title: string; onPress(): void};
}

export interface SnackbarController {
  show(message: SnackbarMessage): void;
  /** Does nothing once another message has replaced `message`. */
  hide(message: SnackbarMessage): void;
  /** Lifts the snackbar `height` dp off the bottom until the returned function is called. */
  addClearance(height: number): () => void;
}

export const SnackbarContext = createContext<SnackbarController | null>(null);

export function useSnackbarController(): SnackbarController {
  const controller = useContext(SnackbarContext);
  if (!controller) {
    throw new Error('The snackbar was used outside a SnackbarHost');
  }
  return controller;
}
