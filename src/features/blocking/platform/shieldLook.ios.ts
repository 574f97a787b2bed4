import {
  getFamilyActivitySelectionId,
  type ShieldConfiguration,
  updateShield,
} from 'react-native-device-activity';

import { ledger } from '@/features/balance/ledger';
import { darkColors } from '@/theme/colors';

import { shieldText } from '../lib/shieldText';
import { SELECTION_ID } from './monitors';

// The extension fills this in. The app itself never learns the name.
const BLOCKED_NAME = '{applicationOrDomainDisplayName}';

function channels(hex: string) {
  const channel = (start: number) => parseInt(hex.slice(start, start + 2), 16);
  return { red: channel(1), green: channel(3), blue: channel(5) };
}

const STYLE: ShieldConfiguration = {
  iconSystemName: 'lock.fill',
  iconTint: channels(darkColors.accent),
  backgroundColor: channels(darkColors.background),
  titleColor: channels(darkColors.text),
  subtitleColor: channels(darkColors.muted),
  primaryButtonBackgroundColor: channels(darkColors.accent),
  primaryButtonLabelColor: channels(darkColors.onAccent),
};

/** The shield cannot read the ledger, so the balance is written into its text. */
export function updateShieldLook(): void {
  if (!getFamilyActivitySelectionId(SELECTION_ID)) return;
  updateShield(
    { ...STYLE, ...shieldText(BLOCKED_NAME, ledger.get().balanceTenths) },
    { primary: { behavior: 'openApp' } }
  );
}
