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
  /** Only what was earned: its digits, the ground behind them, and its shapes with their edge. */
  earned: '#E3BE4A',
  behindEarned: 'transparent',
  gold: '#E3BE4A',
  goldEdge: '#E3BE4A',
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
  // A gold that is dark enough to read on white looks brown, so here the gold is behind the digits.
  earned: '#2B2100',
  behindEarned: '#F9D457',
  gold: '#F9D457',
  goldEdge: '#B8860B',
  warning: '#92400E',
  onWarning: '#FFFFFF',
  fault: '#B91C1C',
  onFault: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
};
