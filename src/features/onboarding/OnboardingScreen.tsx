import { type ComponentType, useState } from 'react';

import { setPendingPick } from '@/features/blocking/selection';
import { useScreenTimeAccess } from '@/features/blocking/shield';
import { entitlementService } from '@/features/subscription/services/entitlementService';
import { preferences, setPreferences } from '@/shared/preferences';
import { attempt } from '@/shared/ui/attempt';
import { TapGuard } from '@/shared/ui/TapGuard';

import { AppsStep } from './components/AppsStep';
import { CameraStep } from './components/CameraStep';
import { BlockPanel, EarnPanel, PrivacyPanel } from './components/Explanations';
import type { StepProps } from './components/Panel';
import { PaywallStep } from './components/PaywallStep';
import { ScreenTimeStep } from './components/ScreenTimeStep';
import { useSystemBack } from './hooks/useSystemBack';
import { neighbour, type OnboardingStep, stepNamed, stepsFor } from './lib/steps';

const COMPONENTS: Record<OnboardingStep, ComponentType<StepProps>> = {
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
  void attempt(setPendingPick(null).then(() => setPreferences({ onboardingDone: true })));
}

export function OnboardingScreen() {
  const access = useScreenTimeAccess();
  const [step, setStep] = useState(() => stepNamed(preferences.get().onboardingStep));

  function goTo(onboardingStep: OnboardingStep) {
    setStep(onboardingStep);
    // Failing to save this costs no more than a few steps seen again.
    setPreferences({ onboardingStep }).catch(() => undefined);
  }

  const steps = stepsFor(step, access, entitlementService !== null);
  const [previous, next] = [neighbour(steps, step, -1), neighbour(steps, step, 1)];
  const onBack = previous && (() => goTo(previous));
  useSystemBack(onBack);

  const Current = COMPONENTS[step];
  return (
    <>
      <Current
        progress={`Step ${previous ? steps.indexOf(previous) + 2 : 1} of ${steps.length}`}
        onBack={onBack}
        onNext={next ? () => goTo(next) : finish}
      />
      <TapGuard key={step} />
    </>
  );
}
