import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '@/features/subscription/entitlement';
import { selectionLimit } from '@/features/subscription/lib/freeLimit';
import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';
import { Failure } from '@/shared/ui/Failure';
import { Notice } from '@/shared/ui/Notice';
import { space } from '@/theme/spacing';

import { usePicking } from '../hooks/usePicking';
import { describeLimit, describeSelection } from '../lib/selection';
import { useScreenTimeAccess } from '../shield';
import { selections } from '../store';
import { AccessNotice } from './AccessNotice';
import { SystemPicker } from './SystemPicker';

interface Props {
  /** Called when a pick needs a subscription. It is applied by itself once there is one. */
  onOverLimit: () => void;
}

export function AppPicker({ onOverLimit }: Props) {
  const access = useScreenTimeAccess();
  const limit = useEntitlement(selectionLimit);
  const { current, pending } = selections.useValue((saved) => saved);
  const { step, failure, open, review, save, cancel, discard } = usePicking(onOverLimit);
  const chosen = current?.voided ? null : current;

  if (access !== 'approved' && access !== 'unknown') return <AccessNotice />;
  return (
    <View style={styles.picker}>
      <Notice
        icon={chosen ? 'shield-lock' : 'shield-outline'}
        title={chosen ? `${describeSelection(chosen)} blocked` : 'No apps blocked yet'}
        message={describeLimit(chosen, limit)}
      >
        <Button
          label={chosen ? 'Change apps' : 'Choose apps'}
          busy={access === 'unknown'}
          onPress={open}
        />
        <Failure message={failure} />
      </Notice>
      {pending && (
        <Notice
          icon="timer-sand"
          title={`${describeSelection(pending)} waiting`}
          message="This choice is over the free limit. It takes effect as soon as you start a trial or subscribe."
        >
          <Button label="See plans" kind="secondary" onPress={onOverLimit} />
          <Button label="Discard" kind="plain" onPress={discard} />
        </Notice>
      )}
      {step.name === 'picking' && <SystemPicker initial={step.pick} onClose={review} />}
      {step.name === 'confirming' && (
        <ConfirmDialog
          title="Stop blocking what you unticked?"
          message="It will open freely, with no exercise. Until you confirm, it stays blocked."
          confirmLabel="Stop blocking"
          onConfirm={() => save(step.pick)}
          onCancel={cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.md },
});
