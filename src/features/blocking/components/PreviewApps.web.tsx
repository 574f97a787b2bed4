import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { Text } from '@/shared/ui/Text';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { PretendApp } from '../preview/PretendApp';
import {
  PRETEND_APPS,
  type PretendAppInfo,
  shieldedNames,
  withdrawAccess,
} from '../preview/pretendPhone';
import { reconcileBlocking } from '../shield';
import { useSystemState } from '../store';

async function withdraw(): Promise<void> {
  withdrawAccess();
  await reconcileBlocking();
}

export function PreviewApps() {
  const { raised } = useColors();
  const [opened, setOpened] = useState<PretendAppInfo | null>(null);
  // The system state is set anew after all work on the shield, which is when the locks can change.
  const { access } = useSystemState();
  const shielded = shieldedNames();
  return (
    <Card style={styles.card}>
      <Text variant="caption" tone="muted">
        Pretend apps, to try the shield on
      </Text>
      <View style={styles.apps}>
        {PRETEND_APPS.map((app) => (
          <Tappable
            key={app.name}
            label={`Open ${app.name}`}
            style={styles.app}
            onPress={() => setOpened(app)}
          >
            <View style={[styles.tile, { backgroundColor: raised }]}>
              {shielded.includes(app.name) ? (
                <Icon name="lock" tone="muted" />
              ) : (
                <Icon name={app.icon} tone="accent" />
              )}
            </View>
            <Text variant="caption">{app.name}</Text>
          </Tappable>
        ))}
      </View>
      {access === 'approved' && (
        <Button
          label="Withdraw Screen Time access"
          kind="plain"
          onPress={() => attempt(withdraw())}
        />
      )}
      {opened && <PretendApp {...opened} onClose={() => setOpened(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  apps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  app: { alignItems: 'center', gap: space.xs },
  tile: { padding: space.md - 2, borderRadius: radius.control },
});
