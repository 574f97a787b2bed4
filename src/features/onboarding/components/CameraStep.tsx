import { useCameraPermission } from '@/features/pose/useCameraPermission';
import { CameraOffNotice } from '@/features/session/components/CameraOffNotice';
import { Button } from '@/shared/ui/Button';
import { Failure } from '@/shared/ui/Failure';
import { useAttempt } from '@/shared/useAttempt';

import { Panel, type StepProps } from './Panel';

export function CameraStep({ onNext, ...step }: StepProps) {
  const { status, request } = useCameraPermission();
  const { run, busy, failure } = useAttempt();

  async function ask() {
    if (status === 'granted' || (await request())) onNext();
  }

  return (
    <Panel
      {...step}
      icon="camera"
      title="Camera access"
      paragraphs={['The camera checks every rep as you do it. It is on only during a session.']}
      footer={
        status === 'denied' ? (
          <Button label="Continue without the camera" kind="secondary" onPress={onNext} />
        ) : (
          <Button label="Continue" busy={busy} onPress={() => run(ask)} />
        )
      }
    >
      {status === 'denied' && <CameraOffNotice />}
      <Failure message={failure} />
    </Panel>
  );
}
