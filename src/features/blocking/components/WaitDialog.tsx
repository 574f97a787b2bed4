import { router } from 'expo-router';

import { Button } from '@/shared/ui/Button';
import { ConfirmDialog, type ConfirmDialogProps } from '@/shared/ui/ConfirmDialog';
import { Text } from '@/shared/ui/Text';

import { useWait } from '../hooks/useWait';

// Longer than five squats take, so that cheating is never quicker than exercising.
const WAIT_SECONDS = 30;

interface Props extends ConfirmDialogProps {
  /** False where the app's screens cannot be opened. */
  canEarn?: boolean;
}

/** Asks before anything that frees a blocked app without exercise. */
export function WaitDialog({ canEarn = true, ...dialog }: Props) {
  const secondsLeft = useWait(WAIT_SECONDS);

  function earn() {
    dialog.onCancel();
    router.navigate('/earn');
  }

  return (
    <ConfirmDialog {...dialog} isConfirmDisabled={secondsLeft > 0}>
      {canEarn && <Button label="Earn minutes" icon="arm-flex" onPress={earn} />}
      <Text variant="caption" tone="muted" centered>
        {secondsLeft > 0 ? `Stay here ${secondsLeft} s to confirm` : 'You can confirm now'}
      </Text>
    </ConfirmDialog>
  );
}
