import { Redirect } from 'expo-router';

import { goBack } from '@/shared/navigation';

import { Paywall } from './components/Paywall';
import { entitlementService } from './services/entitlementService';

export function PaywallScreen() {
  if (!entitlementService) return <Redirect href="/" />;
  return <Paywall store={entitlementService} onClose={goBack} />;
}
