import { ledger } from '@/features/balance/ledger';
import { trackEvent } from '@/features/stats/stats';

/** Every saved session passes through `unfiled` once. Start this after the ledger is loaded. */
export function trackCompletedSessions(): () => void {
  return ledger.subscribe(({ unfiled }, previous) => {
    for (const { kind, id } of unfiled) {
      const isNew = !previous.unfiled.some((entry) => entry.id === id);
      if (isNew && kind === 'session') trackEvent('session_completed');
    }
  });
}
