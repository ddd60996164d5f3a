import type { ReactNode } from 'react';

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  onDismiss: () => void;
  /** False during the exit animation. */
  isOpen: boolean;
}

export type OverlayAction =
  { type: 'render'; entry: OverlayEntry } | { type: 'close' | 'remove'; id: string };

/** `entries` are in stacking order, the topmost last. */
export function reduceOverlays(entries: OverlayEntry[], action: OverlayAction): OverlayEntry[] {
  switch (action.type) {
    case 'render':
      return entries.some((entry) => entry.id === action.entry.id)
        ? entries.map((entry) => (entry.id === action.entry.id ? action.entry : entry))
        : [...entries, action.entry];
    case 'close':
      return entries.map((entry) => (entry.id === action.id ? { ...entry, isOpen: false } : entry));
    case 'remove':
      return entries.filter((entry) => entry.id !== action.id);
  }
}
