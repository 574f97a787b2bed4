import { ScrollView, StyleSheet, View } from 'react-native';

import type { PoseSource } from '@/features/pose/types';
import { space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionSizes } from '../hooks/useSessionSizes';
import type { LiveSession } from '../liveSession';
import { CameraStage } from './CameraStage';
import { PictureSigns } from './PictureSigns';
import { Scoreboard } from './Scoreboard';
import { StatusBanner } from './StatusBanner';
import { STATUS_LOOKS } from './statusLook';

/** Room for the longest words, so that the picture holds still as they change. */
const BANNER_HEIGHT = 152;

/**
 * The picture, with the scoreboard and the banner beside it and never on it: above and below in
 * portrait, and to its right in landscape. The camera keeps its place in the tree as the phone turns.
 */
export function SessionLayout({ session, Source }: { session: LiveSession; Source: PoseSource }) {
  const colors = useColors();
  const { landscape, scale, border, padding, panelWidth } = useSessionSizes();
  const kind = useScene(session, ({ status }) => status.kind);
  const borderColor = colors[STATUS_LOOKS[kind].border];
  const scoreboard = <Scoreboard session={session} />;
  const banner = <StatusBanner session={session} />;

  return (
    <>
      <View style={[StyleSheet.absoluteFill, border, { borderColor }]} />
      <View style={[styles.screen, landscape && styles.row, padding]}>
        {!landscape && scoreboard}
        <View style={styles.fill}>
          <CameraStage session={session} Source={Source} />
          <PictureSigns session={session} />
        </View>
        {landscape ? (
          <View style={[styles.column, { width: panelWidth }]}>
            {scoreboard}
            <ScrollView contentContainerStyle={styles.grow} alwaysBounceVertical={false}>
              {banner}
            </ScrollView>
          </View>
        ) : (
          <View style={{ minHeight: BANNER_HEIGHT * scale }}>{banner}</View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: space.sm },
  row: { flexDirection: 'row' },
  column: { gap: space.sm },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
