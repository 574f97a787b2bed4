import { Redirect, useLocalSearchParams } from 'expo-router';

import { goBack } from '@/shared/navigation';

import { Paywall } from './components/Paywall';
import { entitlementService } from './services/entitlementService';

export function PaywallScreen() {
  const chosenCount = Number(useLocalSearchParams().chosen);
  if (!entitlementService) return <Redirect href="/" />;
  return <Paywall store={entitlementService} chosenCount={chosenCount} onClose={goBack} />;
}
