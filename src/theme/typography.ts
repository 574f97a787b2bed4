import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const textFonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

interface TextVariantSpec {
  style: TextStyle & { fontFamily: keyof typeof textFonts; fontSize: number };
  /** How far the system's text size may enlarge it. Large type needs less to stay readable. */
  maxScale: number;
}

const numerals = (fontSize: number): TextVariantSpec['style'] => ({
  fontFamily: 'Inter_700Bold',
  fontSize,
  lineHeight: fontSize * 1.125,
  letterSpacing: fontSize * -0.02,
  fontVariant: ['tabular-nums'],
});

export const textVariants = {
  hero: { style: numerals(64), maxScale: 1.1 },
  figure: { style: numerals(32), maxScale: 1.3 },
  title: { style: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34 }, maxScale: 1.3 },
  heading: {
    style: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24 },
    maxScale: 1.6,
  },
  body: { style: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 }, maxScale: 2 },
  strong: { style: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 }, maxScale: 2 },
  caption: { style: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 }, maxScale: 2 },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof textVariants;
