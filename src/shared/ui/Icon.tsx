import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the text or label beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, tone = 'text' }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
