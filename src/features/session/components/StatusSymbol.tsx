import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionLayout } from '../hooks/useSessionLayout';
import { isCounting } from '../lib/status';
import type { LiveSession } from '../liveSession';
import { Numeral } from './Numeral';
import { Pop } from './Pop';
import { CAUSE_SYMBOLS, STATUS_LOOKS } from './statusLook';

const FULL_SIZE = 220;
/** Any smaller, it would add nothing to the banner's own symbol. */
const MIN_SIZE = 64;

/** The large sign over the picture: the countdown, the way to move, or why nothing counts. */
export function StatusSymbol({ session }: { session: LiveSession }) {
  const colors = useColors();
  const { scale } = useSessionLayout();
  const { kind, cause } = useScene(session, ({ status }) => status);
  const countdown = useScene(session, (scene) => scene.countdown);
  const [room, setRoom] = useState(FULL_SIZE);

  const { symbol, fill, ink } = STATUS_LOOKS[kind];
  const remedy = cause && CAUSE_SYMBOLS[cause];
  // Someone who is finding their place needs to see the picture around the sign.
  const size = Math.min(room, FULL_SIZE * scale * (kind === 'placing' ? 0.6 : 1));
  const shown = size >= MIN_SIZE && !isCounting(kind) && (kind !== 'placing' || remedy);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      {shown && (
        <Pop
          on={`${kind} ${countdown}`}
          from={0.85}
          style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
        >
          {kind === 'countdown' ? (
            <View accessible aria-live="polite" aria-label={`Starting in ${countdown}`}>
              <Numeral value={countdown} size={size * 0.8} tone={ink} />
            </View>
          ) : (
            <Icon name={remedy ?? symbol} size={size * 0.66} tone={ink} />
          )}
        </Pop>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: space.sm },
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
