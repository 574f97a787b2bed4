import { useCameraPermission } from '@/features/pose/useCameraPermission';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { attempt } from '@/shared/ui/attempt';
import { showToast } from '@/shared/ui/toast';

/** A page cannot open the browser's settings. */
export function CameraSettings() {
  const { request } = useCameraPermission();

  // A browser that has been told to refuse does so at once, with no prompt.
  async function askAgain(): Promise<void> {
    if (!(await request())) showToast('The browser is still blocking the camera.');
  }

  return (
    <>
      <Text tone="muted">Allow it from the icon in the browser&apos;s address bar.</Text>
      <Button label="Try again" onPress={() => attempt(askAgain())} />
    </>
  );
}
