import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ledger } from '@/features/balance/ledger';
import { goBack } from '@/shared/navigation';
import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/spacing';

import { HistoryRow } from './components/HistoryRow';
import { Section } from './components/Section';
import { SettingsSections } from './components/SettingsSections';
import { type HistoryItem, useHistory } from './hooks/useHistory';
import { describeActiveUnlock, describeEntry } from './lib/historyWording';

/** One virtualised list: the settings are its header and the history is its rows. */
export function SettingsScreen() {
  const { items, failure, loadMore, remove } = useHistory();
  const unlock = ledger.useValue((value) => value.unlock);
  const [toDelete, setToDelete] = useState<HistoryItem | null>(null);

  function confirmDelete(item: HistoryItem) {
    setToDelete(null);
    void attempt(remove(item));
  }

  return (
    <Screen title="Settings" onBack={goBack} ownScrolling>
      <FlatList
        testID="settings-list"
        data={items}
        keyExtractor={({ entry }) => entry.id}
        onEndReached={loadMore}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <SettingsSections />
            <Section title="History">
              {unlock && <HistoryRow {...describeActiveUnlock(unlock)} />}
              {items?.length === 0 && !unlock && !failure && (
                <Notice
                  icon="history"
                  title="No history yet"
                  message="Earn or spend some minutes and they will be listed here."
                />
              )}
            </Section>
          </>
        }
        renderItem={({ item }) => (
          <HistoryRow
            {...describeEntry(item.entry)}
            earned={item.entry.kind === 'session'}
            onDelete={() => setToDelete(item)}
          />
        )}
        ListFooterComponent={
          failure ? (
            <Notice
              tone="fault"
              icon="database-alert-outline"
              title="Some history cannot be shown"
              message={`${failure} Your balance is not affected.`}
            >
              <Button label="Try again" kind="secondary" onPress={loadMore} />
            </Notice>
          ) : null
        }
      />
      {toDelete && (
        <ConfirmDialog
          title="Delete this entry?"
          message={`${describeEntry(toDelete.entry).title}. Your balance stays as it is.`}
          confirmLabel="Delete"
          onConfirm={() => confirmDelete(toDelete)}
          onCancel={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.md },
});
