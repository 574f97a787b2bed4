import { type ComponentType, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useScreenTimeAccess } from '@/features/blocking/shield';
import { entitlementService } from '@/features/subscription/services/entitlementService';
import { setPreferences } from '@/shared/preferences';
import { attempt } from '@/shared/ui/attempt';

import { AppsStep } from './components/AppsStep';
import { CameraStep } from './components/CameraStep';
import { BlockPanel, EarnPanel, PrivacyPanel } from './components/Explanations';
import type { StepProps } from './components/Panel';
import { PaywallStep } from './components/PaywallStep';
import { ScreenTimeStep } from './components/ScreenTimeStep';
import { neighbour, type Step, stepsFor } from './lib/steps';

// Every Continue sits in the same place, so the second half of a double tap would skip a step.
const DOUBLE_TAP_MS = 350;

const COMPONENTS: Record<Step, ComponentType<StepProps>> = {
  block: BlockPanel,
  earn: EarnPanel,
  privacy: PrivacyPanel,
  screenTime: ScreenTimeStep,
  camera: CameraStep,
  apps: AppsStep,
  paywall: PaywallStep,
};

/** The router leaves this screen by itself once the preference is saved. */
function finish(): void {
  void attempt(setPreferences({ onboardingDone: true }));
}

export function OnboardingScreen() {
  const access = useScreenTimeAccess();
  const [step, setStep] = useState<Step>('block');
  const [settledStep, setSettledStep] = useState(step);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);

  const steps = stepsFor({
    canBlock: access !== 'denied' && access !== 'unsupported',
    canBuy: entitlementService !== null,
  });
  const [previous, next] = [neighbour(steps, step, -1), neighbour(steps, step, 1)];
  const Current = COMPONENTS[step];
  return (
    <View style={{ flex: 1, pointerEvents: step === settledStep ? 'auto' : 'none' }}>
      <Current
        progress={`Step ${previous ? steps.indexOf(previous) + 2 : 1} of ${steps.length}`}
        onBack={previous && (() => setStep(previous))}
        onNext={next ? () => setStep(next) : finish}
      />
    </View>
  );
}
