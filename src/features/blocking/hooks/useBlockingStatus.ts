import { ledger } from '@/features/balance/ledger';

import { type BlockingStatus, blockingStatus } from '../lib/status';
import { useSelection } from '../selection';
import { useSystemState } from '../store';

export function useBlockingStatus(): BlockingStatus {
  const hasUnlock = ledger.useValue(({ unlock }) => unlock !== null);
  return blockingStatus({ ...useSystemState(), selection: useSelection(), hasUnlock });
}
