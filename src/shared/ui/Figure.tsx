import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { space } from '@/theme/spacing';

import { Amount } from './Amount';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
  size?: 'hero' | 'figure' | 'heading';
}

/** A big numeral under a small label, read out as one phrase: "Balance: 5.0 min". */
export function Figure({ label, value, unit, tone, size = 'figure' }: Props) {
  return (
    <View accessible aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`} style={styles.all}>
      <Text variant="caption" tone="muted" centered>
        {label}
      </Text>
      <Amount value={value} unit={unit} variant={size} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  all: { alignItems: 'center', gap: space.xs },
});
