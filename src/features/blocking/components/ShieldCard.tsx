import { router } from 'expo-router';

import { ledger } from '@/features/balance/ledger';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';

import { useBlockingStatus } from '../hooks/useBlockingStatus';
import { AccessNotice } from './AccessNotice';
import { ShieldState } from './ShieldState';
import { UnlockCard } from './UnlockCard';

const openAppPicker = () => router.navigate('/apps');

/** The state of blocking, with whatever the user can do about it. */
export function ShieldCard() {
  const status = useBlockingStatus();
  const unlock = ledger.useValue((value) => value.unlock);

  switch (status) {
    case 'unsupported':
    case 'noAccess':
    case 'shieldFailed':
      return <AccessNotice onGranted={openAppPicker} />;
    case 'unlocked':
      return unlock && <UnlockCard unlock={unlock} />;
    case 'locked':
      return (
        <Card>
          <ShieldState isLocked />
        </Card>
      );
    case 'nothingChosen':
      return (
        <Notice
          icon="shield-outline"
          title="No apps blocked yet"
          message="Choose the apps that should cost minutes to open."
        >
          <Button label="Choose apps" kind="secondary" onPress={openAppPicker} />
        </Notice>
      );
    case 'selectionVoided':
      return (
        <Notice
          tone="fault"
          icon="shield-off"
          title="Blocking is off"
          message="Screen Time no longer recognises the apps that you chose. Choose them again."
        >
          <Button label="Choose apps" kind="secondary" onPress={openAppPicker} />
        </Notice>
      );
  }
}
