import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/theme/colors';

/** Digits leave this much of their line blank, above and below. A shorter line would clip them. */
const BLANK_SHARE = 0.1;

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
      style={{ fontSize: size, lineHeight: size, marginVertical: -size * BLANK_SHARE }}
    >
      {value}
    </Text>
  );
}
