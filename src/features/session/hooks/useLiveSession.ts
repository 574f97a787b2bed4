import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Exercise } from '@/shared/exercises';

import { type LiveSession, startSession } from '../liveSession';

/** A session that lasts while the screen is in front. Leaving it in any way acts as Finish. */
export function useLiveSession(exercise: Exercise): LiveSession | null {
  const navigation = useNavigation();
  const [session, setSession] = useState<LiveSession | null>(null);

  useFocusEffect(
    useCallback(() => {
      const live = startSession(exercise);
      setSession(live);
      const stopWatching = live.scene.subscribe(({ state }) => {
        if (state === 'finished') router.replace('/summary');
      });
      // Going back with reps done leads to their Summary, which is where a failed deposit shows.
      const stopGuarding = navigation.addListener('beforeRemove', (event) => {
        const { state, reps } = live.scene.getState();
        if (state === 'finished' || reps === 0) return;
        event.preventDefault();
        live.finish();
      });
      return () => {
        stopWatching();
        stopGuarding();
        live.finish();
      };
    }, [exercise, navigation])
  );

  return session;
}
