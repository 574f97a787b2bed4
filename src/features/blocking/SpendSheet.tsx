import { router } from 'expo-router';
import { useState } from 'react';

import { ledger } from '@/features/balance/ledger';
import { MINUTE_MS, spendableMinutes, TENTHS_PER_MINUTE } from '@/features/balance/lib/spending';
import { formatTenths } from '@/shared/format';
import { formatTimeOfDay } from '@/shared/formatTime';
import { goBack, goHome } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Failure } from '@/shared/ui/Failure';
import { Figure } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';
import { useAttempt } from '@/shared/useAttempt';

import { MinutesSlider } from './components/MinutesSlider';
import { Sheet } from './components/Sheet';
import { useBlockingStatus } from './hooks/useBlockingStatus';
import { useClocks } from './hooks/useClocks';
import { whyNotSpend } from './lib/status';
import { startUnlock } from './unlock';

const STARTING_MINUTES = 5;

export function SpendSheet() {
  const liveTenths = ledger.useValue((value) => value.balanceTenths);
  const liveStatus = useBlockingStatus();
  const { wallMs } = useClocks();
  const { run, failure } = useAttempt();
  const [wanted, setWanted] = useState(STARTING_MINUTES);
  // From the tap until it has slid away, the sheet goes on showing what was agreed to.
  const [agreedTenths, setAgreedTenths] = useState<number | null>(null);

  const isUnlocking = agreedTenths !== null;
  const balanceTenths = agreedTenths ?? liveTenths;
  const max = spendableMinutes(balanceTenths);
  const minutes = Math.min(wanted, max);
  const obstacle = isUnlocking ? null : whyNotSpend(liveStatus, max);

  async function unlock() {
    setAgreedTenths(balanceTenths);
    try {
      await startUnlock(minutes);
    } catch (error) {
      setAgreedTenths(null);
      throw error;
    }
    goHome();
  }

  return (
    <Sheet title="Spend minutes" onClose={goBack}>
      {obstacle ? (
        <>
          <Figure label="You have" value={formatTenths(balanceTenths)} unit="min" tone="earned" />
          <Text tone="muted" centered>
            {obstacle}
          </Text>
        </>
      ) : (
        <>
          <Figure label="Unlock for" value={String(minutes)} unit="min" size="hero" />
          <MinutesSlider minutes={minutes} max={max} onChange={setWanted} />
          <Text tone="muted" centered>
            Locks again at {formatTimeOfDay(wallMs + minutes * MINUTE_MS)}
            {'\n'}Leaves {formatTenths(balanceTenths - minutes * TENTHS_PER_MINUTE)} min in your
            balance
          </Text>
        </>
      )}
      <Failure message={failure} />
      {max < 1 && (
        <Button label="Earn minutes" icon="arm-flex" onPress={() => router.replace('/earn')} />
      )}
      <Button
        label="Unlock"
        icon="lock-open-variant"
        kind={max < 1 ? 'secondary' : 'primary'}
        disabled={obstacle !== null}
        busy={isUnlocking}
        onPress={() => run(unlock)}
      />
    </Sheet>
  );
}
