import { StyleSheet, View } from 'react-native';

import { EXERCISE_RULES } from '@/features/counting/exercises';
import { Icon } from '@/shared/ui/Icon';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionSizes } from '../hooks/useSessionSizes';
import { capitalise } from '../lib/wording';
import type { LiveSession } from '../liveSession';
import { ExerciseFigure } from './ExerciseFigure';
import { FarText } from './FarText';

interface Props {
  session: LiveSession;
  figureWidth: number;
}

/** A frame to stand in, a faint figure to match, and a tick for each needed joint that is in view. */
export function FramingGuide({ session, figureWidth }: Props) {
  const { exercise } = session;
  const colors = useColors();
  const { scale } = useSessionSizes();
  const missing = useScene(session, (scene) => scene.missing);
  return (
    <>
      {/* Grey shows against a white wall and a dark one. */}
      <View style={[styles.frame, { borderColor: colors.muted }]} />
      <View style={styles.ghost} needsOffscreenAlphaCompositing>
        <ExerciseFigure exercise={exercise} width={figureWidth} tone="muted" />
      </View>
      <View style={styles.joints}>
        {EXERCISE_RULES[exercise].placementJoints.map((joint) => {
          const name = `${capitalise(joint)}s`;
          const seen = !missing.includes(joint);
          const ink = seen ? 'onAccent' : 'text';
          return (
            <View
              key={joint}
              accessible
              aria-label={`${name}: ${seen ? 'in view' : 'out of view'}`}
              style={[styles.joint, { backgroundColor: seen ? colors.accent : colors.raised }]}
            >
              <Icon name={seen ? 'check-bold' : 'eye-off-outline'} size={16 * scale} tone={ink} />
              <FarText size={14} tone={ink}>
                {name}
              </FarText>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: '84%',
    height: '84%',
    borderWidth: 3,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  ghost: { opacity: 0.45 },
  joints: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xs,
  },
  joint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
  },
});
