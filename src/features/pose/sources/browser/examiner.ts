import { createQueue } from '@/shared/queue';

import { MODEL_ASSETS } from '../modelAssets';
import type { Examined, WorkerReply, WorkerRequest } from './messages';

/** `isFirst` forgets the body of an earlier run of frames. */
export type Examine = (bitmap: ImageBitmap, ts: number, isFirst: boolean) => Promise<Examined>;

const absolute = (path: string): string => new URL(path, window.location.href).href;

let running: Promise<Examine> | null = null;

async function startWorker(): Promise<Examine> {
  const worker = new Worker(new URL('./poseWorker', window.location.href));
  const oneAtATime = createQueue();
  const ask = (request: WorkerRequest, transfer: Transferable[] = []) =>
    oneAtATime(
      () =>
        new Promise<WorkerReply>((resolve, reject) => {
          const fail = () => {
            worker.terminate();
            running = null;
            reject(new Error('The pose model failed.'));
          };
          worker.onerror = fail;
          worker.onmessage = ({ data }: MessageEvent<WorkerReply>) =>
            data.failed ? fail() : resolve(data);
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
  return async (bitmap, ts, isFirst) =>
    (await ask({ type: 'examine', bitmap, ts, isFirst }, [bitmap])).examined!;
}

/** The worker outlives a session, so that a restart does not load the models again. */
export function loadExaminer(): Promise<Examine> {
  return (running ??= startWorker());
}
