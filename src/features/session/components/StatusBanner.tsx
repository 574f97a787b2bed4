import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionSizes } from '../hooks/useSessionSizes';
import { fitWords } from '../lib/fitWords';
import type { LiveSession } from '../liveSession';
import { FarText } from './FarText';
import { Numeral } from './Numeral';
import { Pop } from './Pop';
import { CAUSE_SYMBOLS, STATUS_LOOKS } from './statusLook';

const MAX_TITLE_SIZE = 48;
const MAX_LINE_SIZE = 28;
const TITLE_SYMBOL_SIZE = 48;
const LINE_SYMBOL_SIZE = 36;
const PADDING = 8;

/** The state in words, and under it the one line that says what to do. */
export function StatusBanner({ session }: { session: LiveSession }) {
  const colors = useColors();
  const { scale, panelWidth, landscape } = useSessionSizes();
  const { kind, title, line, cause } = useScene(session, ({ status }) => status);
  const countdown = useScene(session, (scene) => scene.countdown);
  const { symbol, fill, ink } = STATUS_LOOKS[kind];
  const remedy = cause && CAUSE_SYMBOLS[cause];

  const numeralSize = line ? 84 : 132;
  const symbolWidth = kind === 'countdown' ? numeralSize * 0.7 : TITLE_SYMBOL_SIZE;
  const beside = (width: number): number => panelWidth / scale - width - 3 * PADDING;
  const titleRoom = { width: beside(symbolWidth), height: line && !landscape ? 58 : 88 };
  const lineRoom = { width: beside(remedy ? LINE_SYMBOL_SIZE : 0), height: 46 };
  const fittedTitle = fitWords(title, MAX_TITLE_SIZE, titleRoom);
  const fittedLine = line && fitWords(line, MAX_LINE_SIZE, lineRoom);
  const row = [styles.row, { padding: PADDING * scale, gap: PADDING * scale }];
  return (
    <Pop on={kind} from={0.94} style={styles.grow}>
      <View aria-live="assertive" style={[styles.banner, { backgroundColor: colors.surface }]}>
        <View style={[row, styles.grow, { backgroundColor: colors[fill] }]}>
          {kind === 'countdown' ? (
            <Pop on={countdown} from={1.2} style={styles.numeral}>
              <View accessible aria-label={`Starting in ${countdown}`}>
                <Numeral value={countdown} size={Math.round(numeralSize * scale)} tone={ink} />
              </View>
            </Pop>
          ) : (
            <Icon name={(!line && remedy) || symbol} size={TITLE_SYMBOL_SIZE * scale} tone={ink} />
          )}
          <FarText
            role="heading"
            size={fittedTitle.size}
            tone={ink}
            allowFontScaling={false}
            style={styles.words}
          >
            {fittedTitle.text}
          </FarText>
        </View>
        {fittedLine && (
          <View style={row}>
            {remedy && <Icon name={remedy} size={LINE_SYMBOL_SIZE * scale} tone="warning" />}
            <FarText size={fittedLine.size} centered={!remedy} style={styles.words}>
              {fittedLine.text}
            </FarText>
          </View>
        )}
      </View>
    </Pop>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  banner: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  numeral: { marginRight: space.xs },
  words: { flexShrink: 1 },
});
