import { useEffect } from 'react';

import { refundMinutes } from '@/features/balance/lib/spending';
import type { ActiveUnlock } from '@/features/balance/types';
import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Figure } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';

import { useClocks } from '../hooks/useClocks';
import { formatCountdown } from '../lib/format';
import { remainingMs } from '../lib/unlockTime';
import { reconcileBlocking } from '../shield';
import { relockNow } from '../unlock';
import { ShieldState } from './ShieldState';

export function UnlockCard({ unlock }: { unlock: ActiveUnlock }) {
  const leftMs = remainingMs(unlock, useClocks());
  const refund = refundMinutes(unlock.minutesSpent, leftMs);

  const isOver = leftMs === 0;
  useEffect(() => {
    if (isOver) attempt(reconcileBlocking());
  }, [isOver]);

  return (
    <Card>
      <ShieldState isLocked={false}>
        <Figure label="Time left" value={formatCountdown(leftMs)} />
      </ShieldState>
      <Button
        label="Relock now"
        icon="lock"
        kind="secondary"
        onPress={() => attempt(relockNow())}
      />
      <Text variant="caption" tone="muted" centered>
        {refund > 0 ? `Relock now to get ${refund} min back` : 'No whole minute is left to refund'}
      </Text>
    </Card>
  );
}
