import { Redirect } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ledger } from '@/features/balance/ledger';
import { earnedTenths } from '@/features/balance/lib/earning';
import { spendableMinutes } from '@/features/balance/lib/spending';
import { SpendButton } from '@/features/blocking/components/SpendButton';
import { useBlockingStatus } from '@/features/blocking/hooks/useBlockingStatus';
import { whyNotSpend } from '@/features/blocking/lib/status';
import { EXERCISE_NAMES, isHeld, PLANK_SECONDS_PER_REP } from '@/shared/exercises';
import { formatRate, formatTenths } from '@/shared/format';
import { goHome } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Figure } from '@/shared/ui/Figure';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { useBanking } from './banking';
import { ExerciseFigure } from './components/ExerciseFigure';
import { OwedNotice } from './components/OwedNotice';
import { SETUPS } from './lib/setups';

const FIGURE_WIDTH = 140;

export function SummaryScreen() {
  const { finished, unpaid, failure } = useBanking();
  const { balanceTenths, lastDeposit } = ledger.useValue((value) => value);
  const status = useBlockingStatus();
  const isShort = useIsShortScreen();
  // After a reload or from a link, there is only the ledger to go by.
  const session = finished ?? lastDeposit;
  if (!session) return <Redirect href="/" />;

  const { exercise, reps, heldSeconds, rateTenths } = session;
  const isUnpaid = failure !== null && unpaid.some(({ id }) => id === session.id);
  const unpaidSeconds = isHeld(exercise) ? heldSeconds - reps * PLANK_SECONDS_PER_REP : 0;
  const size = isShort ? 'heading' : 'figure';
  return (
    <Screen
      title={finished ? 'Summary' : 'Your last session'}
      pinned={
        <>
          {whyNotSpend(status, spendableMinutes(balanceTenths)) === null && <SpendButton />}
          <Button label="Done" onPress={goHome} />
        </>
      }
    >
      <OwedNotice />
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
          title={
            heldSeconds > 0
              ? `A rep is ${PLANK_SECONDS_PER_REP} s without a break`
              : 'No reps were counted'
          }
          message={`${SETUPS[exercise].placement}\nBegin when the countdown ends.`}
        />
      )}
      <Card style={styles.result}>
        {!isShort && (
          <ExerciseFigure
            exercise={exercise}
            width={FIGURE_WIDTH}
            tone={reps ? 'accent' : 'muted'}
          />
        )}
        <Figure
          label={isUnpaid ? 'Earned' : 'Deposited'}
          value={formatTenths(earnedTenths(session))}
          unit="min"
          tone={reps ? 'earned' : 'muted'}
          size="hero"
        />
        <Text tone="muted" centered>
          {EXERCISE_NAMES[exercise]} at {formatRate(exercise, rateTenths)}
        </Text>
        {reps > 0 && unpaidSeconds > 0 && (
          <Text variant="caption" tone="muted" centered>
            {heldSeconds - unpaidSeconds} s paid. The other {unpaidSeconds} s did not, because a rep
            is {PLANK_SECONDS_PER_REP} s without a break.
          </Text>
        )}
      </Card>
      <Card style={styles.figures}>
        <Figure label="Reps" value={String(reps)} size={size} />
        {isHeld(exercise) && (
          <Figure label="Held" value={String(heldSeconds)} unit="s" size={size} />
        )}
        {unpaid.length === 0 && (
          <Figure
            label="New balance"
            value={formatTenths(balanceTenths)}
            unit="min"
            tone="earned"
            size={size}
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    maxHeight: 440,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
