import { Notice } from '@/shared/ui/Notice';

import { CameraSettings } from './CameraSettings';

export function CameraOffNotice() {
  return (
    <Notice
      tone="fault"
      icon="camera-off"
      title="Camera access is off"
      message="Reps can only be counted with the camera. No picture is stored or sent."
    >
      <CameraSettings />
    </Notice>
  );
}
