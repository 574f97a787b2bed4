import { useCameraPermission } from '@/features/pose/useCameraPermission';
import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

/** A page cannot open the browser's settings. */
export function CameraSettings() {
  const { request } = useCameraPermission();
  return (
    <>
      <Text tone="muted">Allow it from the icon in the browser&apos;s address bar.</Text>
      <Button label="Try again" onPress={() => attempt(request())} />
    </>
  );
}
