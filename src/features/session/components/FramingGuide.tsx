import { StyleSheet, View } from 'react-native';

import { EXERCISE_RULES } from '@/features/counting/exercises';
import { Icon } from '@/shared/ui/Icon';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useScene } from '../hooks/useScene';
import { useSessionLayout } from '../hooks/useSessionLayout';
import { SETUPS } from '../lib/setups';
import { capitalise } from '../lib/wording';
import type { LiveSession } from '../liveSession';
import { FarText } from './FarText';
import { SetupDrawing } from './SetupDrawing';

const DRAWING_WIDTH = 280;
/** Any larger, and the words would hide the picture that they are about. */
const MAX_TEXT_SCALE = 1.4;

/** Where to put the phone and how to stand, with a tick for each needed joint that is in view. */
export function FramingGuide({ session }: { session: LiveSession }) {
  const { exercise } = session;
  const colors = useColors();
  const { scale, panelWidth } = useSessionLayout();
  const missing = useScene(session, (scene) => scene.missing);
  const { distance, placement } = SETUPS[exercise];
  return (
    <View style={styles.guide}>
      <SetupDrawing
        exercise={exercise}
        width={Math.min(DRAWING_WIDTH * scale, panelWidth - 2 * space.md)}
      />
      <FarText
        size={17}
        variant="strong"
        centered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        aria-label={`${placement} Keep ${distance} away.`}
      >
        {placement}
      </FarText>
      <View style={styles.joints}>
        {EXERCISE_RULES[exercise].joints.map((joint) => {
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
              <Icon name={seen ? 'check-bold' : 'eye-off-outline'} size={18 * scale} tone={ink} />
              <FarText size={15} tone={ink}>
                {name}
              </FarText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  joints: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  joint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
  },
});
