import { useState } from 'react';

import { AccessNotice } from '@/features/blocking/components/AccessNotice';
import { requestScreenTimeAccess, useScreenTimeAccess } from '@/features/blocking/shield';
import { Button } from '@/shared/ui/Button';
import { Failure } from '@/shared/ui/Failure';
import { useAttempt } from '@/shared/useAttempt';

import { Panel, type StepProps } from './Panel';

const EXPLANATION = [
  'Earned Time uses Screen Time to shield the apps you choose. It never learns which they are or what you do in them.',
  "While apps are blocked, this phone's date and time stay automatic, so that changing the clock cannot stretch an unlock.",
];

export function ScreenTimeStep({ onNext, ...step }: StepProps) {
  const access = useScreenTimeAccess();
  const [asked, setAsked] = useState(false);
  const { run, busy, failure } = useAttempt();

  async function ask() {
    if ((await requestScreenTimeAccess()) === 'approved') onNext();
    else setAsked(true);
  }

  // A prompt that was dismissed leaves the system's status at "not asked".
  const refused = access === 'denied' || (asked && access !== 'approved');
  const balanceOnly = refused || access === 'unsupported';
  return (
    <Panel
      {...step}
      icon="timer-lock-outline"
      title="Screen Time access"
      paragraphs={balanceOnly ? [] : EXPLANATION}
      footer={
        balanceOnly ? (
          <Button label="Continue without blocking" kind="secondary" onPress={onNext} />
        ) : (
          <Button label="Continue" busy={busy} onPress={() => run(ask)} />
        )
      }
    >
      {balanceOnly && <AccessNotice onGranted={onNext} />}
      <Failure message={failure} />
    </Panel>
  );
}
