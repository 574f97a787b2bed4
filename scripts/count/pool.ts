import { type ChildProcess, fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { Job, Outcome, WorkerMessage } from './worker';

function runOn(worker: ChildProcess, job: Job, onSecondPlayed: () => void): Promise<Outcome> {
  return new Promise((resolve) => {
    worker.removeAllListeners();
    worker.on('exit', () => resolve({ error: 'the counting process ended unexpectedly' }));
    worker.on('message', (message: WorkerMessage) =>
      message === 'second played' ? onSecondPlayed() : resolve(message)
    );
    worker.send(job);
  });
}

/** Spreads the jobs over every core. The outcomes are in the jobs' order. */
export function runJobs(jobs: Job[], onSecondPlayed: () => void): Promise<Outcome>[] {
  const waiting: { job: Job; settle: (outcome: Outcome) => void }[] = [];
  const outcomes = jobs.map(
    (job) => new Promise<Outcome>((settle) => waiting.push({ job, settle }))
  );

  async function work(): Promise<void> {
    let worker: ChildProcess | undefined;
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      if (!worker?.connected)
        worker = fork(join(__dirname, 'worker.ts'), { serialization: 'advanced' });
      next.settle(await runOn(worker, next.job, onSecondPlayed));
    }
    if (worker?.connected) worker.disconnect();
  }

  for (let core = 0; core < availableParallelism(); core++) void work();
  return outcomes;
}
