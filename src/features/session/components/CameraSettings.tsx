import { openSettings } from 'expo-linking';

import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';

export function CameraSettings() {
  return <Button label="Open Settings" onPress={() => attempt(openSettings())} />;
}
