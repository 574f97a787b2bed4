import { useEffect, useState } from 'react';

import { preferences } from '@/shared/preferences';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { Text } from '@/shared/ui/Text';

import { endpointFault } from '../lib/endpoint';
import { outbox } from '../outbox';
import { setStatsEnabled } from '../stats';

export function StatsSwitch() {
  const enabled = preferences.useValue((value) => value.statsEnabled);
  const [fault, setFault] = useState(endpointFault);
  useEffect(() => {
    outbox.load().catch((error: Error) => setFault(error.message));
  }, []);

  return (
    <>
      <SwitchRow
        label="Usage statistics"
        description="Anonymous: which screens are opened and that a session was completed. Never your apps, reps or pictures."
        value={enabled}
        onSave={setStatsEnabled}
      />
      {fault && (
        <Text variant="caption" tone="muted">
          No statistics are being sent. {fault}
        </Text>
      )}
    </>
  );
}
