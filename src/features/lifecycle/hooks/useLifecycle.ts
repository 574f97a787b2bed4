import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { watchBlocking } from '@/features/blocking/shield';
import { stopSendingStats } from '@/features/stats/stats';
import { watchEntitlement } from '@/features/subscription/entitlement';
import { showToast } from '@/shared/ui/toast';

import { finishLaunch, loadSavedData, returnToForeground } from '../launch';
import { trackCompletedSessions } from '../sessionStats';

type Launch = { phase: 'loading' | 'loaded' | 'ready' } | { phase: 'failed'; error: Error };

/** Takes the app from launch to ready, and keeps it up to date on every foreground. */
export function useLifecycle(): Launch & { retry: () => void } {
  const [launch, setLaunch] = useState<Launch>({ phase: 'loading' });
  const { phase } = launch;
  const running = phase === 'loaded' || phase === 'ready';
  const retry = () => setLaunch({ phase: 'loading' });

  useEffect(() => {
    if (!running) return;
    const stops = [trackCompletedSessions(), watchEntitlement(), watchBlocking(), stopSendingStats];
    return () => stops.forEach((stop) => stop());
  }, [running]);

  useEffect(() => {
    if (phase === 'loading') {
      loadSavedData().then(
        () => setLaunch({ phase: 'loaded' }),
        (error: Error) => setLaunch({ phase: 'failed', error })
      );
    }
    if (phase === 'loaded') {
      finishLaunch().then((notice) => {
        setLaunch({ phase: 'ready' });
        if (notice) showToast(notice);
      });
    }
  }, [phase]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      if (phase === 'ready') void returnToForeground();
      if (phase === 'failed') retry();
    });
    return () => subscription.remove();
  }, [phase]);

  return { ...launch, retry };
}
