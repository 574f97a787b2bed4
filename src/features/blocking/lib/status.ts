import type { BlockSelection, ScreenTimeAccess } from '../types';

export type BlockingStatus =
  | 'unsupported'
  | 'noAccess'
  | 'unlocked'
  | 'nothingChosen'
  | 'selectionVoided'
  | 'shieldFailed'
  | 'locked';

interface Facts {
  access: ScreenTimeAccess;
  selection: BlockSelection | null;
  hasUnlock: boolean;
  isShieldUp: boolean;
  didLockFail: boolean;
}

/** The one thing to say about blocking, most important first. */
export function blockingStatus({
  access,
  selection,
  hasUnlock,
  isShieldUp,
  didLockFail,
}: Facts): BlockingStatus {
  if (access === 'unsupported') return 'unsupported';
  if (access === 'denied' || access === 'notAsked') return 'noAccess';
  if (hasUnlock && !isShieldUp) return 'unlocked';
  if (!selection) return 'nothingChosen';
  if (selection.voided) return 'selectionVoided';
  return didLockFail && access !== 'unknown' ? 'shieldFailed' : 'locked';
}

const WHY_NOT_SPEND: Record<Exclude<BlockingStatus, 'locked'>, string> = {
  unsupported: 'This phone cannot block apps, so there is nothing to unlock.',
  noAccess: 'Blocking is off, so there is nothing to unlock.',
  unlocked: 'Your apps are already unlocked.',
  nothingChosen: 'No apps are blocked yet, so there is nothing to unlock.',
  selectionVoided: 'Blocking is off until you choose your apps again.',
  shieldFailed: 'Blocking is off, so there is nothing to unlock.',
};

/** Null when an unlock can start. */
export function whyNotSpend(status: BlockingStatus, spendableMinutes: number): string | null {
  if (status !== 'locked') return WHY_NOT_SPEND[status];
  return spendableMinutes < 1 ? 'You need at least 1 minute to unlock. Earn some first.' : null;
}
