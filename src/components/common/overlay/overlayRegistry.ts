import { createContext, useContext, type ReactNode } from 'react';

export interface OverlayEntry {
  id: string;
  /** The dialog's name for screen readers. */
  label: string;
  placement: 'bottom' | 'center';
  /** `suspended`: the owner's screen has lost focus. `closing`: the exit animation is running. */
  status: 'open' | 'suspended' | 'closing';
  content: ReactNode;
  onClose: () => void;
}

export interface OverlayRegistry {
  upsertEntry(entry: OverlayEntry): void;
  closeEntry(id: string): void;
  removeEntry(id: string): void;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = useContext(OverlayRegistryContext);
  if (!registry) {
    throw new Error('A Sheet or ConfirmDialog was rendered outside OverlayProvider.');
  }
  return registry;
}
