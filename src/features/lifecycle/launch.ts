import { recoverSession } from '@/features/balance/deposits';
import { fileHistorySoon } from '@/features/balance/history';
import { rates } from '@/features/balance/rates';
import { preferences } from '@/shared/preferences';

/** Reads what the first screen needs. Rejects, having changed nothing, if it cannot be read. */
export async function launch(): Promise<void> {
  await Promise.all([preferences.load(), rates.load()]);
  await recoverSession();
  fileHistorySoon();
}
