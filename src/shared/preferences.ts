import { isBoolean, isText, optional, orNull, shape } from './storage/guards';
import { createStoredValue } from './storage/storedValue';

export interface Preferences {
  onboardingDone: boolean;
  /** Where onboarding was left. */
  onboardingStep?: string;
  statsEnabled: boolean;
  /** Random, made when the first statistics are sent, and used for nothing else. */
  installId: string | null;
  spokenCues: boolean;
}

export const preferences = createStoredValue<Preferences>({
  key: 'preferences',
  initial: { onboardingDone: false, statsEnabled: true, installId: null, spokenCues: true },
  isValid: shape({
    onboardingDone: isBoolean,
    onboardingStep: optional(isText),
    statsEnabled: isBoolean,
    installId: orNull(isText),
    spokenCues: isBoolean,
  }),
});

export function setPreferences(changes: Partial<Preferences>): Promise<Preferences> {
  return preferences.update((current) => ({ ...current, ...changes }));
}
