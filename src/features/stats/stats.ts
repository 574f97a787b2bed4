import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { preferences, setPreferences } from '@/shared/preferences';

import { statsEndpoint } from './lib/endpoint';
import { endOf, withEvent, withoutEventsBefore } from './lib/outbox';
import { outbox } from './outbox';
import type { StatName, StatsService } from './types';

const SEND_TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 30_000;

interface Delivery {
  sending: AbortController | null;
  retry: ReturnType<typeof setTimeout> | undefined;
  retryMs: number;
}

const IDLE: Delivery = { sending: null, retry: undefined, retryMs: FIRST_RETRY_MS };
const delivery = create(() => IDLE);

/** Abandons the send under way and any retry. The queue stays as it is. */
export function stopSendingStats(): void {
  const { sending, retry } = delivery.getState();
  sending?.abort();
  clearTimeout(retry);
  delivery.setState(IDLE);
}

async function sendUntilEmpty(url: string, signal: AbortSignal): Promise<void> {
  let batch = await outbox.load();
  while (batch.events.length > 0 && !signal.aborted) {
    const { installId } = await preferences.update((current) =>
      current.installId ? current : { ...current, installId: randomUUID() }
    );
    await axios.post(
      url,
      { installId, events: batch.events },
      // React Native sends and keeps cookies unless told not to.
      { signal, timeout: SEND_TIMEOUT_MS, withCredentials: false }
    );
    const sentUpTo = endOf(batch);
    await outbox.update((current) => withoutEventsBefore(current, sentUpTo));
    batch = await outbox.load();
  }
}

async function flush(): Promise<void> {
  const url = statsEndpoint();
  const { statsEnabled, onboardingDone } = preferences.get();
  const { sending: busy, retry, retryMs } = delivery.getState();
  // Onboarding shows the switch, so nothing leaves the phone before the user has seen it.
  if (!url || !statsEnabled || !onboardingDone || busy) return;

  const sending = new AbortController();
  clearTimeout(retry);
  delivery.setState({ sending, retry: undefined });
  const next = await sendUntilEmpty(url, sending.signal).then(
    () => IDLE,
    () => ({
      sending: null,
      retry: sending.signal.aborted ? undefined : setTimeout(flush, retryMs),
      retryMs: Math.min(retryMs * 2, LONGEST_RETRY_MS),
    })
  );
  if (!sending.signal.aborted) delivery.setState(next);
}

async function track(name: StatName, screen?: string): Promise<void> {
  if (!statsEndpoint() || !preferences.get().statsEnabled) return;
  const event = { name, screen: screen ?? null, ts: new Date().toISOString() };
  await outbox.update((current) => withEvent(current, event));
}

export const statsService: StatsService = { track, flush };

/** Queues an event and sends it soon. Never throws: no statistic is worth an interruption. */
export function trackEvent(name: StatName, screen?: string): void {
  track(name, screen)
    .then(() => (delivery.getState().retry ? undefined : flush()))
    .catch(() => undefined);
}

export async function setStatsEnabled(statsEnabled: boolean): Promise<void> {
  await setPreferences({ statsEnabled });
  stopSendingStats();
  // Also when turning them on, in case emptying the queue failed when they were turned off.
  await outbox
    .update((current) => withoutEventsBefore(current, endOf(current)))
    .catch(() => undefined);
}
