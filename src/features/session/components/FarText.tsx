import type { ComponentProps } from 'react';

import { Text } from '@/shared/ui/Text';

import { useSessionSizes } from '../hooks/useSessionSizes';

/** These words start out larger than the system's large sizes, so they need to grow only a little. */
const MAX_TEXT_SCALE = 1.2;
const MIN_FONT_SIZE = 14;

interface Props extends ComponentProps<typeof Text> {
  size: number;
}

/** Words to be read from across a room, sized to the window. */
export function FarText({ size, style, ...rest }: Props) {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * useSessionSizes().scale));
  return (
    <Text
      variant="title"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.18) }, style]}
      {...rest}
    />
  );
}
