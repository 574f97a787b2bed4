import { ledger } from '@/features/balance/ledger';
import { useScreenTimeAccess } from '@/features/blocking/shield';
import { ResetButton } from '@/features/lifecycle/components/ResetButton';
import { StatsSwitch } from '@/features/stats/components/StatsSwitch';
import { LegalLinks } from '@/features/subscription/components/LegalLinks';
import { SubscriptionCard } from '@/features/subscription/components/SubscriptionCard';
import { entitlementService } from '@/features/subscription/services/entitlementService';
import { EXERCISES } from '@/shared/exercises';
import { formatTenths } from '@/shared/format';
import { goBack } from '@/shared/navigation';
import { preferences, setPreferences } from '@/shared/preferences';
import { Card } from '@/shared/ui/Card';
import { Screen } from '@/shared/ui/Screen';
import { SwitchRow } from '@/shared/ui/SwitchRow';

import { BlockedAppsRow } from './components/BlockedAppsRow';
import { LatestHistory } from './components/LatestHistory';
import { RateStepper } from './components/RateStepper';
import { Section } from './components/Section';

export function SettingsScreen() {
  const spokenCues = preferences.useValue((value) => value.spokenCues);
  const balanceTenths = ledger.useValue((value) => value.balanceTenths);
  const access = useScreenTimeAccess();
  return (
    <Screen title="Settings" onBack={goBack}>
      <Section title="Exchange rates">
        <Card>
          {EXERCISES.map((exercise) => (
            <RateStepper key={exercise} exercise={exercise} />
          ))}
        </Card>
      </Section>
      <Section title="Blocking">
        <BlockedAppsRow />
      </Section>
      <Section title="Preferences">
        <Card>
          <SwitchRow
            label="Spoken cues"
            description="Hear the countdown, each rep and when the camera loses you."
            value={spokenCues}
            onSave={(value) => setPreferences({ spokenCues: value })}
          />
          <StatsSwitch />
        </Card>
      </Section>
      {entitlementService && (
        <Section title="Subscription">
          <SubscriptionCard
            store={entitlementService}
            canBlock={access === 'approved' || access === 'unknown'}
          />
        </Section>
      )}
      <Section title="History">
        <LatestHistory />
      </Section>
      <Section title="Your data">
        <ResetButton loss={`Your balance of ${formatTenths(balanceTenths)} min`} />
        <LegalLinks />
      </Section>
    </Screen>
  );
}
