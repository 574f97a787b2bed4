import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ledger } from '@/features/balance/ledger';
import { PreviewApps } from '@/features/blocking/components/PreviewApps';
import { ShieldCard } from '@/features/blocking/components/ShieldCard';
import { useScreenTimeAccess } from '@/features/blocking/shield';
import { formatTenths } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Figure } from '@/shared/ui/Figure';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/spacing';

export function HomeScreen() {
  const balanceTenths = ledger.useValue((value) => value.balanceTenths);
  const canEverSpend = useScreenTimeAccess() !== 'unsupported';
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
      footer={
        <>
          <Button label="Earn minutes" icon="arm-flex" onPress={() => router.navigate('/earn')} />
          {canEverSpend && (
            <Button
              label="Spend minutes"
              icon="lock-open-variant"
              kind="secondary"
              onPress={() => router.navigate('/spend')}
            />
          )}
          <PreviewApps />
        </>
      }
    >
      <Card style={styles.balance}>
        <Figure
          label="Balance"
          value={formatTenths(balanceTenths)}
          unit="min"
          tone="earned"
          size="hero"
        />
      </Card>
      <ShieldCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
});
