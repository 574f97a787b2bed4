import { StatsSwitch } from '@/features/stats/components/StatsSwitch';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';

import { Panel, type StepProps } from './Panel';

export function BlockPanel({ onNext, ...step }: StepProps) {
  return (
    <Panel
      {...step}
      icon="shield-lock"
      title="Lock the apps that eat your day"
      paragraphs={[
        'You choose the apps. Earned Time keeps them shielded until you have exercised.',
      ]}
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <Notice
        icon="map-marker-alert-outline"
        title="There is no skip"
        message="Only exercise unlocks an app, so leave out any you may need in a hurry, such as maps and banking."
      />
    </Panel>
  );
}

export function EarnPanel({ onNext, ...step }: StepProps) {
  return (
    <Panel
      {...step}
      icon="arm-flex"
      title="Earn minutes, spend them later"
      paragraphs={[
        'Do squats, pushups or a plank in front of the camera. Each rep, or each 10 seconds of plank, adds a minute to your balance. You can change those rates.',
        'Spend minutes whenever you like. The shield comes back when they run out, and relocking early refunds the whole minutes you did not use.',
      ]}
      footer={<Button label="Continue" onPress={onNext} />}
    />
  );
}

export function PrivacyPanel({ onNext, ...step }: StepProps) {
  return (
    <Panel
      {...step}
      icon="cellphone-lock"
      title="It stays on your phone"
      paragraphs={[
        'There is no account, no ads and no tracking. Pictures from the camera are never stored or sent. These statistics are the only thing that leaves your phone.',
      ]}
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <Card>
        <StatsSwitch />
      </Card>
    </Panel>
  );
}
