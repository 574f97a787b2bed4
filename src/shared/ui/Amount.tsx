import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { space } from '@/theme/spacing';
import { type TextVariant, textVariants } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import { Text } from './Text';

interface Props {
  value: string;
  unit?: string;
  variant: TextVariant;
  tone?: Tone;
}

/** A number and its unit. What was earned is gold in either theme. */
export function Amount({ value, unit, variant, tone }: Props) {
  const { behindEarned } = useColors();
  const rim = textVariants[variant].style.fontSize / 4;
  const ground = { backgroundColor: behindEarned, paddingHorizontal: rim, borderRadius: rim };
  const hasGround = tone === 'earned' && behindEarned !== 'transparent';
  return (
    <View style={[styles.amount, hasGround && ground]}>
      <Text variant={variant} tone={tone}>
        {value}
      </Text>
      {unit && <Text tone="muted">{unit}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.sm,
    maxWidth: '100%',
  },
});
