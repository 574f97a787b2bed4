import { router } from 'expo-router';

import { Button } from '@/shared/ui/Button';

export function SpendButton() {
  return (
    <Button
      label="Spend minutes"
      icon="lock-open-variant"
      kind="secondary"
      onPress={() => router.navigate('/spend')}
    />
  );
}
