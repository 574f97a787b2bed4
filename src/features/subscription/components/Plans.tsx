import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Failure } from '@/shared/ui/Failure';
import { Notice } from '@/shared/ui/Notice';
import { useAttempt } from '@/shared/useAttempt';
import { space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useOffers } from '../hooks/useOffers';
import { buyPlan } from '../purchases';
import type { EntitlementService, Plan, Purchase } from '../types';
import { PlanOption } from './PlanOption';

const REFUSED = 'The store did not accept the purchase. Your plan has not changed.';

export function Plans({ store }: { store: EntitlementService }) {
  const { muted } = useColors();
  const { offers, failure, retry } = useOffers(store);
  const [plan, setPlan] = useState<Plan | null>(null);
  const [outcome, setOutcome] = useState<Purchase['outcome'] | null>(null);
  const purchase = useAttempt();

  if (failure) {
    return (
      <Notice tone="fault" icon="cloud-off-outline" title="Plans unavailable" message={failure}>
        <Button label="Try again" kind="secondary" onPress={retry} />
      </Notice>
    );
  }
  if (!offers) {
    return <ActivityIndicator aria-label="Loading plans" color={muted} style={styles.loading} />;
  }

  const chosen = offers.find((offer) => offer.plan === plan) ?? offers[0];
  async function buy() {
    setOutcome(null);
    setOutcome(await buyPlan(store, chosen.plan));
  }

  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {offers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            chosen={offer === chosen}
            onChoose={() => setPlan(offer.plan)}
          />
        ))}
      </View>
      {outcome === 'pending' && (
        <Notice
          tone="warning"
          icon="timer-sand"
          title="Waiting for approval"
          message="Your plan starts as soon as the purchase is approved."
        />
      )}
      <Failure message={outcome === 'refused' ? REFUSED : purchase.failure} />
      <Button
        label={chosen.trial ? 'Start free trial' : 'Subscribe'}
        busy={purchase.busy}
        onPress={() => purchase.run(buy)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { padding: space.xxl },
  options: { gap: space.sm },
});
