import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Failure } from '@/shared/ui/Failure';
import { Text } from '@/shared/ui/Text';
import { useAttempt } from '@/shared/useAttempt';

import { useEntitlement } from '../entitlement';
import { isSubscribed } from '../lib/entitlement';
import { describeStatus } from '../lib/wording';
import { manageSubscription } from '../purchases';
import type { EntitlementService } from '../types';
import { RestoreButton } from './RestoreButton';

interface Props {
  store: EntitlementService;
  /** A plan only adds blocked apps, so none is offered to someone who cannot block any. */
  canBlock: boolean;
}

export function SubscriptionCard({ store, canBlock }: Props) {
  const entitlement = useEntitlement();
  const { title, detail } = describeStatus(entitlement);
  const { run, busy, failure } = useAttempt();
  return (
    <Card>
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      {canBlock && !isSubscribed(entitlement) && (
        <Button label="See plans" kind="secondary" onPress={() => router.navigate('/paywall')} />
      )}
      <View>
        <Button
          label="Manage"
          kind="plain"
          busy={busy}
          onPress={() => run(() => manageSubscription(store))}
        />
        <Failure message={failure} />
        <RestoreButton store={store} />
      </View>
    </Card>
  );
}
