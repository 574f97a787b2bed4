import { ledger } from '@/features/balance/ledger';

import { useBlockingStatus } from './hooks/useBlockingStatus';
import { blockingStatus } from './lib/status';
import { screenTime } from './platform/screenTime';
import { updateShieldLook } from './platform/shieldLook';
import { voidSelection } from './selection';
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

/** iOS may report access as approved until a restart, so this can be the only sign that it is gone. */
function hasShieldFailed(): boolean {
  const facts = { selection: selections.get().current, hasUnlock: ledger.get().unlock !== null };
  return blockingStatus({ ...useSystemState.getState(), ...facts }) === 'shieldFailed';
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
    const hadFailed = hasShieldFailed();
    await loadRecords();
    await settle().catch(leaveForNextTime);
    // Access was given back in Settings. The system takes the old tokens, but they shield nothing.
    if (hadFailed && screenTime.isShieldUp()) await voidSelection().catch(leaveForNextTime);
  });
  refreshAccess().catch(leaveForNextTime);
}

/** Keeps the balance on the shield up to date. */
export function watchBlocking(): () => void {
  return ledger.subscribe((now, before) => {
    if (now.balanceTenths !== before.balanceTenths) updateShieldLook();
  });
}

export async function requestScreenTimeAccess(): Promise<ScreenTimeAccess> {
  const hadNoAccess = useSystemState.getState().access === 'notAsked' || hasShieldFailed();
  const isRefused = await screenTime.requestAccess().then(
    () => false,
    () => true
  );
  const access = await refreshAccess();
  if (access !== 'approved') return access;
  // The status can be stale. The answer to the prompt cannot.
  if (isRefused) return 'denied';
  // A selection that outlived its permission was picked under an earlier grant.
  if (hadNoAccess) await withShield(() => voidSelection().then(settle)).catch(leaveForNextTime);
  return access;
}

/** A shield that will not go up counts as denied, whatever the system reports. */
export function useScreenTimeAccess(): ScreenTimeAccess {
  const access = useSystemState((state) => state.access);
  return useBlockingStatus() === 'shieldFailed' ? 'denied' : access;
}

/** Removes the shield, the monitors and the clock setting. Erase the saved data straight after. */
export async function resetBlocking(): Promise<void> {
  await withShield(async () => screenTime.reset());
  // Undoes a callback that was already on its way, or restores the shield if erasing failed.
  setTimeout(() => reconcileBlocking().catch(leaveForNextTime), RESET_RECHECK_MS);
}
