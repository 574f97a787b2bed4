import { StyleSheet, View } from 'react-native';

import { earnedTenths } from '@/features/balance/lib/earning';
import { EXERCISE_NAMES } from '@/shared/exercises';
import { formatTenths } from '@/shared/format';
import { Icon } from '@/shared/ui/Icon';
import { space } from '@/theme/spacing';

import { useBanking } from '../banking';
import { useScene } from '../hooks/useScene';
import { useSessionLayout } from '../hooks/useSessionLayout';
import { isCounting } from '../lib/status';
import type { LiveSession } from '../liveSession';
import { FarText } from './FarText';
import { Numeral } from './Numeral';
import { Pop } from './Pop';
import { RepMeter } from './RepMeter';

const COUNT_SIZE = 190;
/** The width of one of Inter's bold tabular digits, in font sizes. */
const DIGIT_WIDTH = 0.68;
const UNIT_SIZE = 40;

/** The count, what it has earned, and either the rep under way or word that the reps are safe. */
export function Scoreboard({ session }: { session: LiveSession }) {
  const { exercise, rateTenths } = session;
  const { scale, panelWidth } = useSessionLayout();
  const isHold = exercise === 'plank';
  const reps = useScene(session, (scene) => scene.reps);
  const count = useScene(session, (scene) => (isHold ? scene.heldSeconds : scene.reps));
  const counting = useScene(session, ({ status }) => isCounting(status.kind));
  const unsaved = useBanking(({ failure }) => failure !== null) && reps > 0;

  const earned = formatTenths(earnedTenths({ reps, rateTenths }));
  const digitsRoom = panelWidth - 2 * space.md - (isHold ? UNIT_SIZE * scale : 0);
  const size = Math.min(COUNT_SIZE * scale, digitsRoom / (String(count).length * DIGIT_WIDTH));
  return (
    <>
      <View style={styles.heading}>
        <FarText size={20} tone="muted">
          {EXERCISE_NAMES[exercise]}
        </FarText>
        {/* A plank's seconds would never stop talking, so its news comes from the minutes. */}
        <View accessible aria-label={`Earned: ${earned} min`} aria-live={isHold ? 'polite' : 'off'}>
          <FarText size={28} tone="earned" style={styles.tabular}>
            +{earned} min
          </FarText>
        </View>
      </View>
      <View
        accessible
        aria-label={isHold ? `Held: ${count} s` : `Reps: ${count}`}
        aria-live={isHold ? 'off' : 'polite'}
        style={styles.middle}
      >
        <Pop on={reps} from={reps > 0 ? 1.12 : 1} style={styles.count}>
          <Numeral value={count} size={Math.floor(size)} tone="text" />
          {isHold && (
            <FarText size={UNIT_SIZE} tone="muted">
              s
            </FarText>
          )}
        </Pop>
      </View>
      <View style={[styles.foot, { minHeight: 30 * scale }]}>
        {counting && <RepMeter session={session} />}
        {(unsaved || (!counting && reps > 0)) && <Safety unsaved={unsaved} isHold={isHold} />}
      </View>
    </>
  );
}

function Safety({ unsaved, isHold }: { unsaved: boolean; isHold: boolean }) {
  const { scale } = useSessionLayout();
  const tone = unsaved ? 'fault' : 'accent';
  return (
    <View style={styles.safety}>
      <Icon name={unsaved ? 'content-save-alert' : 'lock-check'} size={28 * scale} tone={tone} />
      <FarText size={22} tone={tone} style={styles.shrinking}>
        {unsaved ? 'Not saved yet' : `Your ${isHold ? 'minutes' : 'reps'} are safe`}
      </FarText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  tabular: { fontVariant: ['tabular-nums'] },
  middle: { flexGrow: 1, justifyContent: 'center' },
  count: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: space.xs },
  foot: { justifyContent: 'center', gap: space.xs },
  safety: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  shrinking: { flexShrink: 1 },
});
