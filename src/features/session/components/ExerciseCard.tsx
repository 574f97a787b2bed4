import { StyleSheet, View } from 'react-native';

import { rates } from '@/features/balance/rates';
import { type Exercise, EXERCISE_NAMES } from '@/shared/exercises';
import { formatRate } from '@/shared/format';
import { Card } from '@/shared/ui/Card';
import { Tappable } from '@/shared/ui/Tappable';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { SETUPS } from '../lib/setups';
import { ExerciseFigure } from './ExerciseFigure';

const FIGURE_WIDTH = 88;

export function ExerciseCard({ exercise, onPress }: { exercise: Exercise; onPress: () => void }) {
  const name = EXERCISE_NAMES[exercise];
  const rateTenths = rates.useValue((value) => value[exercise]);
  const rate = formatRate(exercise, rateTenths);
  return (
    <Tappable label={name} accessibilityHint={rate} onPress={() => onPress()}>
      <Card style={styles.card}>
        <ExerciseFigure exercise={exercise} width={FIGURE_WIDTH} tone="accent" />
        <View style={styles.words}>
          <Text variant="heading">{name}</Text>
          <Text variant="strong">{rate}</Text>
          <Text variant="caption" tone="muted">
            {SETUPS[exercise].rule}
          </Text>
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.lg },
  words: { flex: 1, gap: space.xs },
});
