import { useKeepAwake } from 'expo-keep-awake';
import { Stack } from 'expo-router';
import { StatusBar, View } from 'react-native';

import type { PoseSource } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';
import { TapGuard } from '@/shared/ui/TapGuard';
import { darkColors } from '@/theme/colors';
import { FixedColors } from '@/theme/useColors';

import { useLiveSession } from '../hooks/useLiveSession';
import { useScene } from '../hooks/useScene';
import type { LiveSession } from '../liveSession';
import { SessionLayout } from './SessionLayout';

const GROUND = { flex: 1, backgroundColor: darkColors.background };
// A phone that is being propped up gets brushed along its edge, which must not end the session.
const SCREEN_OPTIONS = {
  orientation: 'default',
  gestureEnabled: false,
  contentStyle: GROUND,
} as const;

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** What the session asks of the phone while it runs, and gives back when it stops. */
function WhileRunning({ session }: { session: LiveSession }) {
  const state = useScene(session, (scene) => scene.state);
  if (state === 'finished') return null;
  return (
    <>
      {state !== 'paused' && <StayAwake />}
      <StatusBar hidden barStyle="light-content" />
    </>
  );
}

export function Workout({ exercise, Source }: { exercise: Exercise; Source: PoseSource }) {
  const session = useLiveSession(exercise);
  return (
    <FixedColors value={darkColors}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View style={GROUND}>
        {session && (
          <>
            <WhileRunning session={session} />
            <SessionLayout session={session} Source={Source} />
            <TapGuard />
          </>
        )}
      </View>
    </FixedColors>
  );
}
