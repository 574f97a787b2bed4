import type { ShieldActions, ShieldConfiguration } from 'react-native-device-activity';

import { darkColors } from '@/theme/colors';

function channels(hex: string) {
  const channel = (start: number) => parseInt(hex.slice(start, start + 2), 16);
  return { red: channel(1), green: channel(3), blue: channel(5) };
}

// iOS lets the shield's button close the app but not open ours, so the text names it.
export const SHIELD_TEXT = {
  title: 'Locked by Earned Time',
  subtitle: 'Open Earned Time to earn minutes, or to spend the ones you have.',
  primaryButtonLabel: 'Close',
};

export const SHIELD_LOOK: ShieldConfiguration = {
  ...SHIELD_TEXT,
  iconSystemName: 'lock.fill',
  iconTint: channels(darkColors.accent),
  backgroundColor: channels(darkColors.background),
  titleColor: channels(darkColors.text),
  subtitleColor: channels(darkColors.muted),
  primaryButtonBackgroundColor: channels(darkColors.accent),
  primaryButtonLabelColor: channels(darkColors.onAccent),
};

export const SHIELD_ACTIONS: ShieldActions = { primary: { behavior: 'close' } };
