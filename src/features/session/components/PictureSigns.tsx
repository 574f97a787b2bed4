import { StyleSheet, View } from 'react-native';

import { useViewSize } from '@/features/pose/hooks/useViewSize';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { radius } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import type { Status } from '../lib/status';
import type { LiveSession } from '../liveSession';
import { FramingGuide } from './FramingGuide';
import { Pop } from './Pop';
import { CAUSE_SYMBOLS, STATUS_LOOKS } from './statusLook';

/** Of the shorter side of the picture's room. */
const DISC_SHARE = 0.32;

/** A sign goes in the middle only when the user is not: they are off to a side, or there is no picture. */
function signFor({ kind, cause }: Status): IconName | null {
  if (kind === 'lost' && (cause === 'left' || cause === 'right')) return CAUSE_SYMBOLS[cause];
  const noPicture = kind === 'starting' || kind === 'stopped' || kind === 'fault';
  return noPicture ? STATUS_LOOKS[kind].symbol : null;
}

/** The little that is drawn over the picture: the framing guide, or one large sign. */
export function PictureSigns({ session }: { session: LiveSession }) {
  const colors = useColors();
  const [room, onLayout] = useViewSize();
  const kind = useScene(session, ({ status }) => status.kind);
  const sign = useScene(session, ({ status }) => signFor(status));
  const { fill, ink } = STATUS_LOOKS[kind];
  const shortSide = room ? Math.min(room.width, room.height) : 0;
  const size = shortSide * DISC_SHARE;
  return (
    <View style={styles.room} onLayout={onLayout}>
      {kind === 'placing' && <FramingGuide session={session} figureWidth={shortSide * 0.7} />}
      {sign && room && (
        <Pop
          on={kind}
          from={0.85}
          style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
        >
          <Icon name={sign} size={size * 0.75} tone={ink} />
        </Pop>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
