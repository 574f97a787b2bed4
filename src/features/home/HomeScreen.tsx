import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ledger } from '@/features/balance/ledger';
import { PreviewApps } from '@/features/blocking/components/PreviewApps';
import { ShieldCard } from '@/features/blocking/components/ShieldCard';
import { SpendButton } from '@/features/blocking/components/SpendButton';
import { useBlockingStatus } from '@/features/blocking/hooks/useBlockingStatus';
import { OwedNotice } from '@/features/session/components/OwedNotice';
import { formatTenths } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Figure } from '@/shared/ui/Figure';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/spacing';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { Week } from './components/Week';

export function HomeScreen() {
  const balanceTenths = ledger.useValue((value) => value.balanceTenths);
  const status = useBlockingStatus();
  // In any other state the shield's card has something to read or press, which must be in view.
  const isWeekLast = useIsShortScreen() && status !== 'locked';
  return (
    <Screen
      title="Earned Time"
      action={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      }
      pinned={
        <>
          <Button label="Earn minutes" icon="arm-flex" onPress={() => router.navigate('/earn')} />
          {status !== 'unsupported' && <SpendButton />}
        </>
      }
    >
      <OwedNotice />
      <Card style={styles.balance}>
        <Figure
          label="Balance"
          value={formatTenths(balanceTenths)}
          unit="min"
          tone="earned"
          size="hero"
        />
        {!isWeekLast && <Week />}
      </Card>
      <ShieldCard />
      {isWeekLast && (
        <Card>
          <Week />
        </Card>
      )}
      <PreviewApps />
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { flexGrow: 1, maxHeight: 400, gap: space.sm + space.xs },
});
