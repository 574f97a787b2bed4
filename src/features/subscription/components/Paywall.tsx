import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { useEntitlement } from '../entitlement';
import { isSubscribed } from '../lib/entitlement';
import { describePitch } from '../lib/wording';
import type { EntitlementService } from '../types';
import { LegalLinks } from './LegalLinks';
import { Plans } from './Plans';
import { RestoreButton } from './RestoreButton';

interface Props {
  store: EntitlementService;
  /** How many things the user has just tried to block, if that is why this is shown. */
  chosenCount?: number;
  /** Also called once the user is subscribed, however that came about. */
  onClose: () => void;
}

export function Paywall({ store, chosenCount, onClose }: Props) {
  const subscribed = useEntitlement(isSubscribed);
  useEffect(() => {
    if (subscribed) onClose();
  }, [subscribed, onClose]);

  return (
    <Screen
      footer={
        <View>
          <RestoreButton store={store} />
          <Text variant="caption" tone="muted" centered>
            {store.billingNote}
          </Text>
          <LegalLinks />
        </View>
      }
    >
      <View style={styles.pitch}>
        <Text variant="title" role="heading">
          Block every app that pulls you in
        </Text>
        <Text tone="muted">{describePitch(chosenCount)}</Text>
      </View>
      <Plans store={store} />
      <Button label="Not now" kind="secondary" onPress={onClose} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: space.sm, paddingTop: space.lg, paddingBottom: space.sm },
});
