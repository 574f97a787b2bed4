import { AppPicker } from '@/features/blocking/components/AppPicker';
import { useSelection } from '@/features/blocking/selection';
import { Button } from '@/shared/ui/Button';

import { Panel, type StepProps } from './Panel';

export function AppsStep({ onNext, ...step }: StepProps) {
  const chosen = useSelection() !== null;
  return (
    <Panel
      {...step}
      icon="apps"
      title="Choose what to block"
      paragraphs={['They lock straight away, so leave out maps, banking and anything else urgent.']}
      footer={
        <Button
          label={chosen ? 'Continue' : 'Choose later'}
          kind={chosen ? 'primary' : 'secondary'}
          onPress={onNext}
        />
      }
    >
      {/* The paywall is the next step, so a pick over the limit needs no paywall of its own. */}
      <AppPicker onOverLimit={onNext} />
    </Panel>
  );
}
