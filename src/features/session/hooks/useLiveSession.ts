import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { earnedTenths } from '@/features/balance/lib/earning';
import type { Exercise } from '@/shared/exercises';
import { formatTenths } from '@/shared/format';
import { showToast } from '@/shared/ui/toast';

import { payUnpaid, useBanking } from '../banking';
import { type LiveSession, startSession } from '../liveSession';

/** Stands in for the Summary when a link or the browser's Back has gone somewhere else. */
async function reportDeposit(): Promise<void> {
  await payUnpaid();
  const { finished, failure } = useBanking.getState();
  if (!finished) return;
  const minutes = `${formatTenths(earnedTenths(finished))} min`;
  showToast(
    failure ? `Your ${minutes} is not in your balance yet. ${failure}` : `Deposited ${minutes}.`
  );
}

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
        const { state, reps } = live.scene.getState();
        live.finish();
        if (state !== 'finished' && reps > 0) void reportDeposit();
      };
    }, [exercise, navigation])
  );

  return session;
}
