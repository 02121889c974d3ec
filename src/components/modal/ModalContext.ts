import {createContext, useContext, type ReactNode} from 'react';
import type {Animated} from 'react-native';

export interface ModalEntry {
  id: string;
  /** `progress` runs from 0 (hidden) to 1 (shown). */
  render(progress: Animated.Value): ReactNode;
  onDismiss(): void;
}

export interface ModalRegistry {
  /** Adds the entry on top, or updates it in its position. */
  show(entry: ModalEntry): void;
  hide(id: string): void;
  /** Asks the owner of every open entry to close it, as Back would. */
  dismissAll(): void;
}

export const ModalContext = createContext<ModalRegistry | null>(null);

export function useModalRegistry(): ModalRegistry {
  const registry = useContext(ModalContext);
  if (!registry) {
    throw new Error('useModalRegistry was called outside a ModalHost');
  }
  return registry;
}
