import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../layoutStyles';
import { OverlayLayer } from './OverlayLayer';
import { OverlayRegistryContext, type OverlayEntry, type OverlayRegistry } from './overlayRegistry';

/**
 * Renders sheets and dialogs above `children`, in the app's own view tree. React Native's `Modal`
 * is avoided: while one is presented or being dismissed, iOS silently refuses to present another,
 * a picker or a share sheet.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);

  const registry = useMemo<OverlayRegistry>(
    () => ({
      upsertEntry: nextEntry =>
        setEntries(current =>
          current.some(entry => entry.id === nextEntry.id)
            ? current.map(entry => (entry.id === nextEntry.id ? nextEntry : entry))
            : [...current, nextEntry],
        ),
      closeEntry: id =>
        setEntries(current =>
          current.map(entry => (entry.id === id ? { ...entry, status: 'closing' } : entry)),
        ),
      removeEntry: id => setEntries(current => current.filter(entry => entry.id !== id)),
    }),
    [],
  );

  const topEntry = entries.filter(entry => entry.status === 'open').pop();

  return (
    <OverlayRegistryContext value={registry}>
      <View collapsable={false} style={layoutStyles.fill}>
        <View collapsable={false} aria-hidden={topEntry !== undefined} style={layoutStyles.fill}>
          {children}
        </View>
        {entries.map(entry => (
          <OverlayLayer key={entry.id} entry={entry} isTopmost={entry === topEntry} />
        ))}
      </View>
    </OverlayRegistryContext>
  );
}
