import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { rates, stepRate } from '@/features/balance/rates';
import { type Exercise, EXERCISE_NAMES } from '@/shared/exercises';
import { formatRate } from '@/shared/format';
import { attempt } from '@/shared/ui/attempt';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';
import { space } from '@/theme/spacing';

async function step(exercise: Exercise, direction: 1 | -1): Promise<void> {
  const moved = await stepRate(exercise, direction);
  const rate = formatRate(exercise, rates.get()[exercise]);
  if (moved) AccessibilityInfo.announceForAccessibility(rate);
  else showToast(`The ${direction > 0 ? 'highest' : 'lowest'} rate is ${rate}.`);
}

export function RateStepper({ exercise }: { exercise: Exercise }) {
  const rateTenths = rates.useValue((value) => value[exercise]);
  const rate = formatRate(exercise, rateTenths);
  const name = EXERCISE_NAMES[exercise];
  return (
    <View style={styles.row}>
      <View accessible aria-label={`${name}: ${rate}`} style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text tone="muted" style={styles.rate}>
          {rate}
        </Text>
      </View>
      <IconButton
        filled
        icon="minus"
        label={`Lower ${exercise} rate`}
        onPress={() => attempt(step(exercise, -1))}
      />
      <IconButton
        filled
        icon="plus"
        label={`Raise ${exercise} rate`}
        onPress={() => attempt(step(exercise, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  rate: { fontVariant: ['tabular-nums'] },
});
