import { StyleSheet, View } from 'react-native';

import { formatTenths } from '@/shared/format';
import { Figure } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { useWeek } from '../hooks/useWeek';
import { WeekChart } from './WeekChart';

/** What was earned and spent today, and over the last seven days. */
export function Week() {
  const { days, state } = useWeek();
  if (state === 'failed') {
    return (
      <Text variant="caption" tone="muted" centered>
        Your last seven days cannot be shown. History, in Settings, says why.
      </Text>
    );
  }
  const { earnedTenths, spentTenths } = days[days.length - 1];
  const minutes = (tenths: number) => (state === 'ready' ? formatTenths(tenths) : '–');
  return (
    <>
      <View style={styles.today}>
        <Figure
          label="Earned today"
          value={minutes(earnedTenths)}
          unit="min"
          size="heading"
          tone="earned"
        />
        <Figure label="Spent today" value={minutes(spentTenths)} unit="min" size="heading" />
      </View>
      <WeekChart days={days} />
    </>
  );
}

const styles = StyleSheet.create({
  today: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: space.sm },
});
