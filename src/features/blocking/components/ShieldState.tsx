import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { describeSelection } from '../lib/selection';
import { useSelection } from '../selection';

interface Props {
  isLocked: boolean;
  /** Shown at the end of the row, or under it when the text is large. */
  children?: ReactNode;
}

export function ShieldState({ isLocked, children }: Props) {
  const selection = useSelection();
  return (
    <View style={styles.row}>
      <View style={styles.state}>
        <Icon name={isLocked ? 'lock' : 'lock-open-variant'} tone="accent" />
        <View style={styles.words}>
          <Text variant="heading">{isLocked ? 'Locked' : 'Unlocked'}</Text>
          <Text tone="muted">
            {selection ? describeSelection(selection) : 'No apps'} {isLocked ? 'blocked' : 'open'}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md },
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexGrow: 1,
    maxWidth: '100%',
  },
  words: { flexShrink: 1 },
});
