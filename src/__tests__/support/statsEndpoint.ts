import { setTimeout as sleep } from 'node:timers/promises';

import { startStatsStandIn } from '../../../scripts/stats/standIn';

/** Gives each test of the file its own loopback stand-in as the app's statistics address. */
export function withStatsEndpoint() {
  const endpoint = {
    server: null,
    batches: () => endpoint.server.bodies.map((body) => JSON.parse(body)),
    events: () => endpoint.batches().flatMap(({ events }) => events),
  };
  beforeEach(async () => {
    endpoint.server = await startStatsStandIn();
    process.env.EXPO_PUBLIC_STATS_URL = endpoint.server.url;
  });
  afterEach(async () => {
    require('@/features/stats/stats').stopSendingStats();
    delete process.env.EXPO_PUBLIC_STATS_URL;
    await endpoint.server.close();
  });
  return endpoint;
}

/** Sockets run on the real clock, which Jest's fake one does not move. */
export async function until(isTrue) {
  for (let tries = 0; !isTrue(); tries++) {
    if (tries === 2000) throw new Error(`Never came true: ${isTrue}`);
    await sleep(5);
  }
}

/** Long enough for a request that should not be made to arrive. */
export const letSocketsRun = () => sleep(100);
