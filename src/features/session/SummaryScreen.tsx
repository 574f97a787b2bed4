import { Redirect } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ledger } from '@/features/balance/ledger';
import { earnedTenths } from '@/features/balance/lib/earning';
import { EXERCISE_NAMES, isHeld } from '@/shared/exercises';
import { formatRate, formatTenths } from '@/shared/format';
import { goHome } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Figure } from '@/shared/ui/Figure';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { payUnpaid, useBanking } from './banking';
import { ExerciseFigure } from './components/ExerciseFigure';
import { SETUPS } from './lib/setups';

const FIGURE_WIDTH = 140;

export function SummaryScreen() {
  const { finished, unpaid, failure } = useBanking();
  const { balanceTenths, lastDeposit } = ledger.useValue((value) => value);
  // After a reload or from a link, there is only the ledger to go by.
  const session = finished ?? lastDeposit;
  if (!session) return <Redirect href="/" />;

  const { exercise, reps, heldSeconds, rateTenths } = session;
  const owed = unpaid.length > 0;
  const failed = owed && failure !== null;
  return (
    <Screen
      title={finished ? 'Summary' : 'Your last session'}
      footer={<Button label="Done" kind={failed ? 'secondary' : 'primary'} onPress={goHome} />}
    >
      {failed && (
        <Notice
          tone="fault"
          icon="content-save-alert"
          title="Not in your balance yet"
          message={`${failure} Keep the app open until these minutes are in.`}
        >
          <Button label="Try again" onPress={payUnpaid} />
        </Notice>
      )}
      {finished?.unattended && (
        <Notice
          icon="eye-off-outline"
          title="Finished for you"
          message="The camera saw nobody for 3 minutes."
        />
      )}
      {reps === 0 && (
        <Notice
          icon="lightbulb-on-outline"
          title={heldSeconds > 0 ? 'A rep is 10 s without a break' : 'No reps were counted'}
          message={`${SETUPS[exercise].placement}\nBegin when the countdown ends.`}
        />
      )}
      <Card style={styles.result}>
        <ExerciseFigure exercise={exercise} width={FIGURE_WIDTH} tone={reps ? 'accent' : 'muted'} />
        <Figure
          label={failed ? 'Earned' : 'Deposited'}
          value={formatTenths(earnedTenths(session))}
          unit="min"
          tone={reps ? 'earned' : 'muted'}
          size="hero"
        />
        <Text tone="muted" centered>
          {EXERCISE_NAMES[exercise]} at {formatRate(exercise, rateTenths)}
        </Text>
      </Card>
      <View style={styles.figures}>
        <Card style={styles.figure}>
          <Figure label="Reps" value={String(reps)} />
        </Card>
        {isHeld(exercise) && (
          <Card style={styles.figure}>
            <Figure label="Held" value={String(heldSeconds)} unit="s" />
          </Card>
        )}
        {!owed && (
          <Card style={styles.figure}>
            <Figure
              label="New balance"
              value={formatTenths(balanceTenths)}
              unit="min"
              tone="earned"
            />
          </Card>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    maxHeight: 440,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.lg,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, flexBasis: 128 },
});
