import { FlatList, StyleSheet } from 'react-native';

import { goBack } from '@/shared/navigation';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/spacing';

import { EntryRow } from './components/EntryRow';
import { HistoryFault } from './components/HistoryFault';
import { HistoryLead } from './components/HistoryLead';
import { useHistoryPages } from './hooks/useHistoryPages';

export function HistoryScreen() {
  const { items, failure, loadMore, reload, drop } = useHistoryPages();
  return (
    <Screen title="History" onBack={goBack} ownScrolling>
      <FlatList
        testID="history-list"
        data={items}
        keyExtractor={({ entry }) => entry.id}
        onEndReached={loadMore}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<HistoryLead isEmpty={items?.length === 0 && !failure} />}
        renderItem={({ item }) => <EntryRow item={item} onDeleted={drop} />}
        ListFooterComponent={failure && <HistoryFault error={failure} onRetry={reload} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm },
});
