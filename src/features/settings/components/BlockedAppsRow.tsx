import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useBlockingStatus } from '@/features/blocking/hooks/useBlockingStatus';
import { describeSelection } from '@/features/blocking/lib/selection';
import { useSelection } from '@/features/blocking/selection';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { Text } from '@/shared/ui/Text';

export function BlockedAppsRow() {
  const selection = useSelection();
  const status = useBlockingStatus();
  const isInForce = status === 'locked' || status === 'unlocked';
  const chosen = !selection
    ? 'None chosen'
    : isInForce
      ? describeSelection(selection)
      : 'Blocking is off';
  return (
    <Tappable label={`Edit blocked apps: ${chosen}`} onPress={() => router.navigate('/apps')}>
      <Card style={styles.row}>
        <View style={styles.words}>
          <Text variant="strong">Edit blocked apps</Text>
          <Text variant="caption" tone="muted">
            {chosen}
          </Text>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
