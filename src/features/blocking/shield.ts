import { ledger } from '@/features/balance/ledger';
import { useEntitlement } from '@/features/subscription/entitlement';

import { screenTime } from './platform/screenTime';
import { commitPendingPick, voidSelection } from './selection';
import { settle, withShield } from './settle';
import { selections, useSystemState } from './store';
import type { ScreenTimeAccess } from './types';

const RESET_RECHECK_MS = 1000;

// What cannot be saved now is tried again by the next reconcile, and the shield is already right.
const leaveForNextTime = () => undefined;

async function loadRecords(): Promise<void> {
  try {
    await Promise.all([ledger.load(), selections.load()]);
  } catch (error) {
    // Without the records, only a relock still to come shows that the apps are paid for.
    if ((screenTime.scheduledRelockMs() ?? 0) <= Date.now()) screenTime.raiseShield();
    throw error;
  }
}

async function refreshAccess(): Promise<ScreenTimeAccess> {
  const access = await screenTime.readAccess();
  if (access === useSystemState.getState().access) return access;
  // Settling first keeps "approved" from being shown beside a shield that is not up yet.
  await withShield(async () => {
    await loadRecords();
    if (access === 'denied') await voidSelection();
    await settle();
  }).catch(leaveForNextTime);
  useSystemState.setState({ access });
  return access;
}

/**
 * For launch, every foreground and the end of a countdown. Rejects only when the saved data cannot
 * be read. Access is not waited for: the system can take seconds to report it.
 */
export async function reconcileBlocking(): Promise<void> {
  await withShield(async () => {
    await loadRecords();
    await settle().catch(leaveForNextTime);
  });
  refreshAccess().catch(leaveForNextTime);
  await commitPendingPick().catch(leaveForNextTime);
}

/** Applies a pick that was waiting behind the paywall as soon as there is a subscription. */
export function watchBlocking(): () => void {
  const commit = () => void commitPendingPick().catch(leaveForNextTime);
  commit();
  return useEntitlement.subscribe(commit);
}

export async function requestScreenTimeAccess(): Promise<ScreenTimeAccess> {
  const before = useSystemState.getState().access;
  await screenTime.requestAccess();
  const access = await refreshAccess();
  // A selection that outlived its permission was picked under an earlier grant.
  if (before === 'notAsked' && access === 'approved') await voidSelection().catch(leaveForNextTime);
  return access;
}

export function useScreenTimeAccess(): ScreenTimeAccess {
  return useSystemState((state) => state.access);
}

/** Removes the shield, the monitors and the clock setting. Erase the saved data straight after. */
export async function resetBlocking(): Promise<void> {
  await withShield(async () => screenTime.reset());
  // Undoes a callback that was already on its way, or restores the shield if erasing failed.
  setTimeout(() => reconcileBlocking().catch(leaveForNextTime), RESET_RECHECK_MS);
}
