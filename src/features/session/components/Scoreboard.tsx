import { StyleSheet, View } from 'react-native';

import { earnedTenths } from '@/features/balance/lib/earning';
import { EXERCISE_NAMES, isHeld } from '@/shared/exercises';
import { formatTenths } from '@/shared/format';
import { space } from '@/theme/spacing';

import { useScene } from '../hooks/useScene';
import { useSessionSizes } from '../hooks/useSessionSizes';
import type { Scene } from '../lib/coach';
import { SETUPS } from '../lib/setups';
import type { LiveSession } from '../liveSession';
import { FarText } from './FarText';
import { FinishButton } from './FinishButton';
import { Numeral } from './Numeral';
import { Pop } from './Pop';
import { ProgressRow } from './ProgressRow';
import { SetupDrawing } from './SetupDrawing';

const HEIGHT = 160;
const COUNT_SIZE = 156;
/** The width of one of Inter's bold tabular digits, in font sizes. */
const DIGIT_WIDTH = 0.66;
const UNIT_SIZE = 36;
const EARNED_SIZE = 27;
/** "+1.0 min" fills the width of Finish, and anything longer is drawn smaller. */
const EARNED_LETTERS = 8;
/** Any larger, and the words would squeeze out the picture that they are about. */
const MAX_TEXT_SCALE = 1.3;

function isSettingUp({ state, reps, heldSeconds }: Scene): boolean {
  return (state === 'placing' || state === 'countdown') && reps + heldSeconds === 0;
}

/** The count, what it has earned and Finish. Until counting starts, how to set up is in its place. */
export function Scoreboard({ session }: { session: LiveSession }) {
  const { exercise } = session;
  const { scale, countWidth, finishWidth } = useSessionSizes();
  const settingUp = useScene(session, isSettingUp);
  const { distance, placement } = SETUPS[exercise];
  return (
    <View style={[styles.board, { minHeight: HEIGHT * scale }]}>
      <View style={styles.columns}>
        <View style={[styles.middle, { width: countWidth }]}>
          {settingUp ? (
            <SetupDrawing exercise={exercise} width={countWidth} />
          ) : (
            <Count session={session} />
          )}
        </View>
        <View style={[styles.side, { width: finishWidth }]}>
          <FinishButton onPress={session.finish} />
          <View style={styles.middle}>
            <FarText size={18} tone="muted">
              {EXERCISE_NAMES[exercise]}
            </FarText>
            {!settingUp && <Earned session={session} />}
          </View>
        </View>
      </View>
      {settingUp ? (
        <FarText
          size={19}
          variant="strong"
          centered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          aria-label={`${placement} Keep ${distance} away.`}
        >
          {placement}
        </FarText>
      ) : (
        <ProgressRow session={session} />
      )}
    </View>
  );
}

function Count({ session }: { session: LiveSession }) {
  const { scale, countWidth } = useSessionSizes();
  const isHold = isHeld(session.exercise);
  const reps = useScene(session, (scene) => scene.reps);
  const count = useScene(session, (scene) => (isHold ? scene.heldSeconds : scene.reps));
  const digitsRoom = countWidth - (isHold ? UNIT_SIZE * DIGIT_WIDTH * scale : 0);
  const size = Math.min(COUNT_SIZE * scale, digitsRoom / (String(count).length * DIGIT_WIDTH));
  return (
    <View
      accessible
      aria-label={isHold ? `Held: ${count} s` : `Reps: ${count}`}
      aria-live={isHold ? 'off' : 'polite'}
    >
      <Pop on={reps} from={reps > 0 ? 1.12 : 1} style={styles.count}>
        <Numeral value={count} size={Math.floor(size)} tone="text" />
        {isHold && (
          <FarText size={UNIT_SIZE} tone="muted" allowFontScaling={false}>
            s
          </FarText>
        )}
      </Pop>
    </View>
  );
}

function Earned({ session }: { session: LiveSession }) {
  const reps = useScene(session, (scene) => scene.reps);
  const minutes = `${formatTenths(earnedTenths({ reps, rateTenths: session.rateTenths }))} min`;
  // A hold's seconds would never stop talking, so its news comes from the minutes.
  const live = isHeld(session.exercise) ? 'polite' : 'off';
  return (
    <View accessible aria-label={`Earned: ${minutes}`} aria-live={live}>
      <FarText
        size={(EARNED_SIZE * EARNED_LETTERS) / (minutes.length + 1)}
        tone="earned"
        allowFontScaling={false}
        style={styles.tabular}
      >
        +{minutes}
      </FarText>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.xs },
  columns: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  side: { gap: space.xs },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  count: { flexDirection: 'row', alignItems: 'baseline' },
  tabular: { fontVariant: ['tabular-nums'] },
});
