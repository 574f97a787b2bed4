import { Paywall } from '@/features/subscription/components/Paywall';
import { entitlementService } from '@/features/subscription/services/entitlementService';

import type { StepProps } from './Panel';

export function PaywallStep({ onNext }: StepProps) {
  return entitlementService && <Paywall store={entitlementService} onClose={onNext} />;
}
