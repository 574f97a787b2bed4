import { StyleSheet, View } from 'react-native';

import { isHeld } from '@/shared/exercises';
import { Icon } from '@/shared/ui/Icon';
import { space } from '@/theme/spacing';

import { useBanking } from '../banking';
import { useScene } from '../hooks/useScene';
import { useSessionSizes } from '../hooks/useSessionSizes';
import type { HoldProgress } from '../lib/holdWatch';
import { isCounting } from '../lib/status';
import type { LiveSession } from '../liveSession';
import { FarText } from './FarText';
import { RepMeter } from './RepMeter';

function untilPaid({ phase, secondsToPay }: HoldProgress): string {
  return `${phase === 'holding' ? 'Pays in' : 'Hold for'} ${secondsToPay} s`;
}

/** The rep under way or, while counting has stopped, word that the reps are safe. */
export function ProgressRow({ session }: { session: LiveSession }) {
  const { scale } = useSessionSizes();
  const counting = useScene(session, ({ status }) => isCounting(status.kind));
  const earned = useScene(session, ({ reps }) => reps > 0);
  const toPay = useScene(session, ({ hold }) => hold && untilPaid(hold));
  const unsaved = useBanking(({ failure }) => failure !== null) && earned;
  const safe = `Your ${isHeld(session.exercise) ? 'minutes' : 'reps'} are safe`;
  const tone = unsaved ? 'fault' : 'accent';
  return (
    <View style={[styles.row, { minHeight: 30 * scale }]}>
      {counting && <RepMeter session={session} />}
      {counting && !unsaved && toPay && (
        <FarText size={24} style={[styles.toPay, { minWidth: 156 * scale }]}>
          {toPay}
        </FarText>
      )}
      {(unsaved || (!counting && earned)) && (
        <>
          <Icon
            name={unsaved ? 'content-save-alert' : 'lock-check'}
            size={26 * scale}
            tone={tone}
          />
          <FarText size={20} tone={tone} style={styles.shrinking}>
            {unsaved ? 'Not saved yet' : safe}
          </FarText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  toPay: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  shrinking: { flexShrink: 1 },
});
