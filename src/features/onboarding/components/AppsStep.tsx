import { AppPicker } from '@/features/blocking/components/AppPicker';
import { usePendingPick, useValidSelection } from '@/features/blocking/selection';
import { Button } from '@/shared/ui/Button';

import { Panel, type StepProps } from './Panel';

const ADVICE = 'What you choose is locked at once, so leave out maps, banking and anything urgent.';

interface Props extends StepProps {
  isAfterPaywall?: boolean;
}

export function AppsStep({ isAfterPaywall, onNext, ...step }: Props) {
  const chosen = useValidSelection() !== null;
  const isDeciding = usePendingPick() !== null;
  return (
    <Panel
      {...step}
      icon="apps"
      title="Choose what to block"
      paragraphs={isDeciding ? [] : [ADVICE]}
      footer={
        <Button
          label={chosen ? 'Continue' : 'Choose later'}
          kind={chosen && !isDeciding ? 'primary' : 'secondary'}
          onPress={onNext}
        />
      }
    >
      {/* Onboarding has one paywall, which a pick over the limit goes straight on to. */}
      <AppPicker skipsWait onOverLimit={isAfterPaywall ? undefined : onNext} />
    </Panel>
  );
}
