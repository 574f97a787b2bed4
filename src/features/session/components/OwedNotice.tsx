import { earnedTenths } from '@/features/balance/lib/earning';
import { formatTenths } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

import { payUnpaid, useBanking } from '../banking';

/** Names the minutes whose deposit failed, for as long as they are owed. */
export function OwedNotice() {
  const { finished, unpaid, failure } = useBanking();
  if (unpaid.length === 0 || failure === null) return null;

  const minutes = formatTenths(unpaid.reduce((sum, session) => sum + earnedTenths(session), 0));
  const source = unpaid.some(({ id }) => id === finished?.id) ? '' : ' from earlier';
  return (
    <Notice
      tone="fault"
      icon="content-save-alert"
      title="Not in your balance yet"
      message={`You are owed ${minutes} min${source}, so keep the app open. ${failure}`}
    >
      <Button label="Try again" kind="secondary" onPress={payUnpaid} />
    </Notice>
  );
}
