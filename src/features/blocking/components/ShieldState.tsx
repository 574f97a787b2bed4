import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { describeSelection } from '../lib/selection';
import { useSelection } from '../selection';

export function ShieldState({ isLocked }: { isLocked: boolean }) {
  const selection = useSelection();
  return (
    <View style={styles.row}>
      <Icon name={isLocked ? 'lock' : 'lock-open-variant'} tone="accent" />
      <View style={styles.words}>
        <Text variant="heading">{isLocked ? 'Locked' : 'Unlocked'}</Text>
        <Text tone="muted">
          {selection ? describeSelection(selection) : 'No apps'} {isLocked ? 'blocked' : 'open'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
