import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/theme/colors';
import { type TextVariant, textVariants } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: Props) {
  const color = useColors()[tone];
  const spec = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={spec.maxScale}
      style={[spec.style, { color }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
