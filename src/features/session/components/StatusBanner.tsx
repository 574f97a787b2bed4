import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { radius } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionLayout } from '../hooks/useSessionLayout';
import type { Status } from '../lib/status';
import type { LiveSession } from '../liveSession';
import { FarText } from './FarText';
import { Numeral } from './Numeral';
import { Pop } from './Pop';
import { CAUSE_SYMBOLS, STATUS_LOOKS } from './statusLook';

// How many letters fit one row of the largest title, and one row of the line under it.
const TITLE_ROW = 10;
const LINE_ROW = 20;
/** Breaks a long title into two even lines, however wide the banner is. */
const MAX_TITLE_WIDTH = 320;

function titleSize({ kind, title }: Pick<Status, 'kind' | 'title'>): number {
  if (title.length <= TITLE_ROW) return 44;
  return kind === 'hint' && title.length <= 2 * TITLE_ROW ? 40 : 32;
}

/** The state in words, and under it the one line that says what to do. */
export function StatusBanner({ session }: { session: LiveSession }) {
  const colors = useColors();
  const { scale } = useSessionLayout();
  const { kind, title, line, cause } = useScene(session, ({ status }) => status);
  const countdown = useScene(session, (scene) => scene.countdown);
  const { symbol, fill, ink } = STATUS_LOOKS[kind];
  // While the user is seen, no large symbol hides the picture, so the line carries its own.
  const warning = (kind === 'counting' || kind === 'countdown') && cause && CAUSE_SYMBOLS[cause];
  const row = [styles.row, { padding: 12 * scale, gap: 12 * scale }];
  return (
    <Pop on={kind} from={0.94}>
      <View aria-live="assertive" style={[styles.banner, { backgroundColor: colors.surface }]}>
        <View style={[row, { backgroundColor: colors[fill] }]}>
          {kind === 'countdown' ? (
            <Pop on={countdown} from={1.2}>
              <View accessible aria-label={`Starting in ${countdown}`}>
                <Numeral value={countdown} size={Math.round(130 * scale)} tone={ink} />
              </View>
            </Pop>
          ) : (
            <Icon name={symbol} size={52 * scale} tone={ink} />
          )}
          <FarText
            role="heading"
            size={titleSize({ kind, title })}
            tone={ink}
            style={[styles.words, { maxWidth: MAX_TITLE_WIDTH * scale }]}
          >
            {title}
          </FarText>
        </View>
        {line && (
          <View style={row}>
            {warning && <Icon name={warning} size={44 * scale} tone="warning" />}
            <FarText size={28} centered={!warning} style={styles.words}>
              {line.length > LINE_ROW ? line.replace('. ', '.\n') : line}
            </FarText>
          </View>
        )}
      </View>
    </Pop>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  words: { flexShrink: 1 },
});
