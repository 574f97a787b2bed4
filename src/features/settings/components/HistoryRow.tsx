import { StyleSheet, View } from 'react-native';

import { Amount } from '@/shared/ui/Amount';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import type { EntryWording } from '../lib/historyWording';

interface Props extends EntryWording {
  earned?: boolean;
  /** Absent for the unlock under way. */
  onDelete?: () => void;
}

export function HistoryRow({ title, time, note, change, earned, onDelete }: Props) {
  return (
    <Card style={styles.row}>
      <View accessible style={styles.words}>
        <View style={styles.headline}>
          <Text>{title}</Text>
          <Amount value={change} variant="strong" tone={earned ? 'earned' : 'text'} />
        </View>
        <Text variant="caption" tone="muted">
          {time}
        </Text>
        {note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
      {onDelete && (
        <View style={styles.delete}>
          <IconButton icon="delete-outline" label={`Delete ${title}, ${time}`} onPress={onDelete} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  delete: { marginRight: -space.sm },
});
