import { useEntitlement } from '@/features/subscription/entitlement';
import { selectionLimit } from '@/features/subscription/lib/freeLimit';
import { Button } from '@/shared/ui/Button';
import { Failure } from '@/shared/ui/Failure';
import { Notice } from '@/shared/ui/Notice';

import { useBlockingStatus } from '../hooks/useBlockingStatus';
import { type PickingOptions, usePicking } from '../hooks/usePicking';
import { countPicked, describeLimit, describeSelection } from '../lib/selection';
import { usePendingPick, useValidSelection } from '../selection';
import { useScreenTimeAccess } from '../shield';
import { AccessNotice } from './AccessNotice';
import { SystemPicker } from './SystemPicker';
import { WaitDialog } from './WaitDialog';

export function AppPicker({ opensAtOnce, ...options }: PickingOptions) {
  const access = useScreenTimeAccess();
  const mayHaveAccess = access === 'approved' || access === 'unknown';
  const state = useBlockingStatus() === 'unlocked' ? 'open for now' : 'blocked';
  const limit = useEntitlement(selectionLimit);
  const chosen = useValidSelection();
  const pending = usePendingPick();
  const { picking, waiting, failure, open, review, confirm, cancel, discard } = usePicking({
    ...options,
    opensAtOnce: opensAtOnce && mayHaveAccess,
  });

  if (!mayHaveAccess) return <AccessNotice onGranted={open} />;

  const needsTrim = pending !== null && countPicked(pending) > limit;
  return (
    <>
      {pending ? (
        <Notice
          icon="timer-sand"
          title="Nothing has changed yet"
          message={`You chose ${describeSelection(pending)}, but ${needsTrim ? `free use blocks ${limit}. Untick the rest to go on` : 'did not finish'}.`}
        >
          <Button label={needsTrim ? 'Choose which to keep' : 'Look it over'} onPress={open} />
          <Button label="Discard" kind="plain" onPress={discard} />
          <Failure message={failure} />
        </Notice>
      ) : (
        <Notice
          icon={chosen ? 'shield-lock' : 'shield-outline'}
          title={chosen ? `${describeSelection(chosen)} ${state}` : 'No apps blocked yet'}
          message={describeLimit(chosen, limit)}
        >
          <Button
            label={chosen ? 'Change apps' : 'Choose apps'}
            busy={access === 'unknown'}
            onPress={open}
          />
          <Failure message={failure} />
        </Notice>
      )}
      {picking && access === 'approved' && <SystemPicker initial={picking} onClose={review} />}
      {waiting && (
        <WaitDialog
          title="Stop blocking what you unticked?"
          message="It will open freely, with no exercise. You can earn some minutes instead."
          confirmLabel="Stop blocking"
          onConfirm={() => confirm(waiting)}
          onCancel={cancel}
        />
      )}
    </>
  );
}
