import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ModalContext, type ModalEntry, type ModalRegistry} from './ModalContext';
import {ModalLayer} from './ModalLayer';

/** A closed entry keeps its last content until its exit animation ends. */
type HostedEntry = ModalEntry & {isOpen: boolean};

function upsertEntry(entries: HostedEntry[], entry: HostedEntry): HostedEntry[] {
  return entries.some(({id}) => id === entry.id)
    ? entries.map(existing => (existing.id === entry.id ? entry : existing))
    : [...entries, entry];
}

/**
 * Draws sheets and dialogs above `children`, in the app's own window. They therefore share its
 * insets, its keyboard handling and its snackbar, which React Native's `Modal` would not.
 */
export function ModalHost({children}: {children: ReactNode}) {
  const [entries, setEntries] = useState<HostedEntry[]>([]);

  const [registry] = useState<ModalRegistry>(() => {
    const openEntries = new Map<string, ModalEntry>();
    return {
      show(entry) {
        openEntries.set(entry.id, entry);
        setEntries(current => upsertEntry(current, {...entry, isOpen: true}));
      },
      hide(id) {
        openEntries.delete(id);
        setEntries(current =>
          current.map(entry => (entry.id === id ? {...entry, isOpen: false} : entry)),
        );
      },
      dismissAll: () => openEntries.forEach(entry => entry.onDismiss()),
    };
  });
  const removeEntry = useCallback(
    (id: string) => setEntries(current => current.filter(entry => entry.id !== id)),
    [],
  );
  const topEntry = entries.filter(entry => entry.isOpen).pop();

  return (
    <ModalContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(entry => (
        <ModalLayer
          key={entry.id}
          entry={entry}
          isOpen={entry.isOpen}
          isTop={entry === topEntry}
          onExited={removeEntry}
        />
      ))}
    </ModalContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
