import type { EntitlementService } from '../types';
import { appStoreService } from './appStoreService';

/** Null where nothing is sold. */
export const entitlementService: EntitlementService | null = appStoreService;
