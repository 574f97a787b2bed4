import type { EntitlementService } from '../types';

// A subscription only adds blocked apps, and Android has no shield to block them with.
export const entitlementService: EntitlementService | null = null;
