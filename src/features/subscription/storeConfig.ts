import type { Plan } from './types';

// The placeholders build as they are; docs/releasing.md says how to replace them.

export const PRODUCT_IDS: Record<Plan, string> = {
  yearly: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID ?? 'earnedtime.yearly',
  monthly: process.env.EXPO_PUBLIC_MONTHLY_PRODUCT_ID ?? 'earnedtime.monthly',
};

export const TERMS_URL =
  process.env.EXPO_PUBLIC_TERMS_URL ??
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL ?? 'https://example.com/privacy';
