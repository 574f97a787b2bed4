import { router } from 'expo-router';

import { ledger } from '@/features/balance/ledger';
import { formatTenths } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Figure } from '@/shared/ui/Figure';
import { Screen } from '@/shared/ui/Screen';

export function HomeScreen() {
  const balanceTenths = ledger.useValue((value) => value.balanceTenths);
  return (
    <Screen
      title="Earned Time"
      footer={<Button label="Earn minutes" onPress={() => router.push('/earn')} />}
    >
      <Card>
        <Figure
          label="Balance"
          value={formatTenths(balanceTenths)}
          unit="min"
          tone="earned"
          size="hero"
        />
      </Card>
    </Screen>
  );
}
