import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { useAttempt } from '@/shared/useAttempt';

import { useBlockingStatus } from '../hooks/useBlockingStatus';
import { requestScreenTimeAccess } from '../shield';
import { openSettings } from '../systemSettings';

const WHY_OFF = {
  noAccess: 'Earned Time has no Screen Time access, so it can only hold your balance.',
  shieldFailed: 'Screen Time is not shielding your apps. Its access may have been withdrawn.',
};

interface Props {
  onGranted?: () => void;
}

/** Says why nothing can be blocked, and what to do about it. Nothing while access is in order. */
export function AccessNotice({ onGranted }: Props) {
  const status = useBlockingStatus();
  const { run, busy } = useAttempt();

  if (status === 'unsupported') {
    return (
      <Notice
        icon="information-outline"
        title="Balance only on this phone"
        message="Blocking needs the iPhone's Screen Time. Android gives ordinary apps no way to shield other apps, so here you can earn minutes and keep them."
      />
    );
  }
  if (status !== 'noAccess' && status !== 'shieldFailed') return null;

  async function ask() {
    if ((await requestScreenTimeAccess()) === 'approved') onGranted?.();
  }

  return (
    <Notice
      tone="fault"
      icon="shield-off"
      title="Blocking is off"
      message={`${WHY_OFF[status]} Allowing it also keeps this phone's date and time automatic.`}
    >
      <Button label="Allow Screen Time" kind="secondary" busy={busy} onPress={() => run(ask)} />
      <Button label="Open Settings" kind="plain" onPress={() => attempt(openSettings())} />
    </Notice>
  );
}
