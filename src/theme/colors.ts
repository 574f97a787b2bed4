export const darkColors = {
  background: '#0D0D0F',
  surface: '#18181B',
  raised: '#27272A',
  border: '#3F3F46',
  text: '#FAFAFA',
  muted: '#A1A1AA',
  /** Actions. */
  accent: '#2DD4BF',
  onAccent: '#04201D',
  /** Only what was earned. */
  earned: '#E3BE4A',
  /** Lost sight. */
  warning: '#FBBF24',
  onWarning: '#1C1402',
  /** Faults. */
  fault: '#F87171',
  onFault: '#200505',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Colors = typeof darkColors;
export type Tone = keyof Colors;

export const lightColors: Colors = {
  background: '#F4F5F6',
  surface: '#FFFFFF',
  raised: '#E9EAEC',
  border: '#D4D4D8',
  text: '#18181B',
  muted: '#52525B',
  accent: '#0E6F68',
  onAccent: '#FFFFFF',
  earned: '#80600A',
  warning: '#92400E',
  onWarning: '#FFFFFF',
  fault: '#B91C1C',
  onFault: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
};
