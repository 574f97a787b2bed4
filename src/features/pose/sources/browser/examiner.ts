import { createQueue } from '@/shared/queue';

import { MODEL_ASSETS } from '../modelAssets';
import type { CameraFrame, Examined, WorkerReply, WorkerRequest } from './messages';

export type Examine = (frame: CameraFrame) => Promise<Examined>;

const absolute = (path: string): string => new URL(path, window.location.href).href;

/** Less than the session waits for a camera, which would otherwise get the blame. */
export const LOAD_WITHIN_MS = 15_000;

let running: Promise<Examine> | null = null;
let patienceMs = LOAD_WITHIN_MS;

async function startWorker(): Promise<Examine> {
  const worker = new Worker(new URL('./poseWorker', window.location.href));
  const oneAtATime = createQueue();
  const ask = (request: WorkerRequest, transfer: Transferable[] = []) =>
    oneAtATime(
      () =>
        new Promise<WorkerReply>((resolve, reject) => {
          const fail = () => {
            clearTimeout(deadline);
            worker.terminate();
            running = null;
            reject(new Error('The pose model failed.'));
          };
          // A download that hangs is begun again. The next has longer, in case it was only slow.
          const deadline = setTimeout(() => {
            patienceMs *= 2;
            fail();
          }, patienceMs);
          worker.onerror = fail;
          worker.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
            clearTimeout(deadline);
            return data.failed ? fail() : resolve(data);
          };
          worker.postMessage(request, transfer);
        })
    );

  await ask({
    type: 'load',
    wasmFolder: absolute('/litert/'),
    models: {
      detector: absolute(MODEL_ASSETS.detector.uri),
      landmarks: absolute(MODEL_ASSETS.landmarks.uri),
    },
  });
  return async (frame) => (await ask({ type: 'examine', frame }, [frame.image])).examined!;
}

/** The worker outlives a session, so that a restart does not load the models again. */
export function loadExaminer(): Promise<Examine> {
  return (running ??= startWorker());
}
