import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useSessionLayout } from '../hooks/useSessionLayout';
import type { Status } from '../lib/status';
import { FarText } from './FarText';
import { Pop } from './Pop';
import { CAUSE_SYMBOLS, STATUS_LOOKS } from './statusLook';

/** Up to this many letters fit one line in the largest size. */
const SHORT_TITLE = 10;

/** The state in words, and under it the one line that says what to do. */
export function StatusBanner({ status: { kind, title, line, cause } }: { status: Status }) {
  const colors = useColors();
  const { scale } = useSessionLayout();
  const { symbol, fill, ink } = STATUS_LOOKS[kind];
  // While the user is seen, no large symbol hides the picture, so the line carries its own.
  const warning = (kind === 'counting' || kind === 'countdown') && cause && CAUSE_SYMBOLS[cause];
  const row = [styles.row, { padding: 12 * scale, gap: 12 * scale }];
  return (
    <Pop on={kind} from={0.94}>
      <View aria-live="assertive" style={[styles.banner, { backgroundColor: colors.background }]}>
        <View style={[row, { backgroundColor: colors[fill] }]}>
          <Icon name={symbol} size={52 * scale} tone={ink} />
          <FarText
            role="heading"
            size={title.length <= SHORT_TITLE ? 44 : 32}
            tone={ink}
            style={styles.words}
          >
            {title}
          </FarText>
        </View>
        {line && (
          <View style={row}>
            {warning && <Icon name={warning} size={44 * scale} tone="warning" />}
            <FarText size={28} centered={!warning} style={styles.words}>
              {line}
            </FarText>
          </View>
        )}
      </View>
    </Pop>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  words: { flexShrink: 1 },
});
