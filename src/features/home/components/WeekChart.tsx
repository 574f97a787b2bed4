import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { formatTenths } from '@/shared/format';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import type { Day } from '../lib/week';

/** Two bars a day, on one scale: earned in gold, and spent in grey. */
export function WeekChart({ days }: { days: Day[] }) {
  const { border, gold, goldEdge, muted } = useColors();
  const most = Math.max(...days.flatMap((day) => [day.earnedTenths, day.spentTenths]));
  const bar = (tenths: number, backgroundColor: string, borderColor: string) => (
    <View
      style={[
        styles.bar,
        tenths > 0
          ? { height: `${(100 * tenths) / most}%`, backgroundColor, borderColor }
          : { borderColor: border },
      ]}
    />
  );
  return (
    <View style={styles.chart}>
      {days.map(({ startMs, earnedTenths, spentTenths }, index) => {
        const name = moment(startMs).format('dddd');
        return (
          <View
            key={startMs}
            accessible
            aria-label={`${name}: earned ${formatTenths(earnedTenths)} min, spent ${formatTenths(spentTenths)} min`}
            style={styles.day}
          >
            <View style={styles.plot}>
              <View style={styles.bars}>
                {bar(earnedTenths, gold, goldEdge)}
                {bar(spentTenths, muted, muted)}
              </View>
            </View>
            <Text variant="caption" tone={index === days.length - 1 ? 'text' : 'muted'} centered>
              {name[0]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexDirection: 'row' },
  day: { flex: 1, gap: space.xs },
  plot: { flexGrow: 1, minHeight: 32 },
  bars: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
  bar: { width: 12, borderWidth: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
