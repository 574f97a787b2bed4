import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionLayout } from '../hooks/useSessionLayout';
import type { Scene } from '../lib/coach';
import type { LiveSession } from '../liveSession';
import { FarText } from './FarText';
import { FramingGuide } from './FramingGuide';
import { Scoreboard } from './Scoreboard';
import { StatusBanner } from './StatusBanner';
import { STATUS_LOOKS } from './statusLook';
import { StatusSymbol } from './StatusSymbol';

function isSettingUp({ state, reps, heldSeconds }: Scene): boolean {
  return (state === 'placing' || state === 'countdown') && reps + heldSeconds === 0;
}

/**
 * Everything over the picture. Finish has a row of its own that nothing else can enter: when room
 * runs out, the large symbol gives way first, and then the panel scrolls.
 */
export function SessionOverlay({ session }: { session: LiveSession }) {
  const colors = useColors();
  const { landscape, scale, border, padding, panelWidth } = useSessionLayout();
  const kind = useScene(session, ({ status }) => status.kind);
  const settingUp = useScene(session, isSettingUp);

  const panel = (
    <ScrollView
      style={[
        styles.panel,
        landscape ? styles.fill : styles.overPicture,
        { backgroundColor: colors.surface },
      ]}
      contentContainerStyle={styles.panelContent}
      alwaysBounceVertical={false}
    >
      {settingUp ? <FramingGuide session={session} /> : <Scoreboard session={session} />}
    </ScrollView>
  );
  const finish = (
    <Tappable
      label="Finish"
      onPress={() => session.finish()}
      style={[
        styles.finish,
        { minHeight: Math.max(52, 60 * scale) },
        { backgroundColor: colors.raised, borderColor: colors.muted },
      ]}
    >
      <Icon name="flag-checkered" size={26 * scale} />
      <FarText size={24}>Finish</FarText>
    </Tappable>
  );

  return (
    <>
      <View
        style={[
          StyleSheet.absoluteFill,
          border,
          { borderColor: colors[STATUS_LOOKS[kind].border] },
        ]}
      />
      {landscape ? (
        <View style={[styles.fill, styles.row, padding]}>
          <View style={styles.fill}>
            <StatusBanner session={session} />
            <StatusSymbol session={session} />
          </View>
          <View style={[styles.column, { width: panelWidth }]}>
            {panel}
            {finish}
          </View>
        </View>
      ) : (
        <View style={[styles.fill, styles.column, padding]}>
          <View style={styles.fill}>
            {panel}
            <StatusSymbol session={session} />
            <StatusBanner session={session} />
          </View>
          {finish}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  column: { gap: space.sm },
  panel: { flexGrow: 0, borderRadius: radius.card },
  // Some of the picture stays in view, however large the text.
  overPicture: { maxHeight: '55%' },
  panelContent: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: 12 },
  finish: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
