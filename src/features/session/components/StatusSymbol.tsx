import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionLayout } from '../hooks/useSessionLayout';
import { isCounting } from '../lib/status';
import type { LiveSession } from '../liveSession';
import { ExerciseFigure } from './ExerciseFigure';
import { Pop } from './Pop';
import { CAUSE_SYMBOLS, STATUS_LOOKS } from './statusLook';

const FULL_SIZE = 220;
/** Someone who is finding their place needs to see the picture around the sign. */
const PLACING_SIZE = 132;
/** Any smaller, it would add nothing to the banner's own symbol. */
const MIN_SIZE = 64;

/** The large sign over the picture: where to stand, the way to move, or why nothing counts. */
export function StatusSymbol({ session }: { session: LiveSession }) {
  const colors = useColors();
  const { scale } = useSessionLayout();
  const { kind, cause } = useScene(session, ({ status }) => status);
  const [room, setRoom] = useState(FULL_SIZE);

  const { symbol, fill, ink } = STATUS_LOOKS[kind];
  const remedy = cause && CAUSE_SYMBOLS[cause];
  const placing = kind === 'placing';
  const size = Math.min(room, (placing && remedy ? PLACING_SIZE : FULL_SIZE) * scale);
  const shown = size >= MIN_SIZE && !isCounting(kind) && kind !== 'countdown';
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      {shown && placing && <View style={[styles.frame, { borderColor: colors.text }]} />}
      {shown && placing && !remedy && (
        <View style={styles.ghost} needsOffscreenAlphaCompositing>
          <ExerciseFigure exercise={session.exercise} width={size} tone="text" />
        </View>
      )}
      {shown && (!placing || remedy) && (
        <Pop
          on={kind}
          from={0.85}
          style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
        >
          <Icon name={remedy ?? symbol} size={size * 0.7} tone={ink} />
        </Pop>
      )}
    </View>
  );
}

// The signs are placed absolutely, so that they take the room that is left and never ask for more.
const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: space.sm },
  frame: {
    position: 'absolute',
    width: '84%',
    height: '100%',
    borderWidth: 3,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  ghost: { position: 'absolute', opacity: 0.55 },
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
