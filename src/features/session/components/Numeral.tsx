import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/theme/colors';

interface Props {
  value: number;
  size: number;
  tone: Tone;
}

/** A number that is already as large as its panel allows. */
export function Numeral({ value, size, tone }: Props) {
  return (
    <Text
      variant="hero"
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size }}
    >
      {value}
    </Text>
  );
}
