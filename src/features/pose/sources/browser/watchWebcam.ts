import { createPacer, isFrameDue, MAX_FPS } from '../../lib/pacing';
import { unpackPose } from '../../lib/packedPose';
import type { PoseSourceProps } from '../../types';
import { type Examine, LOAD_WITHIN_MS, loadExaminer } from './examiner';
import { closeWebcam, isRefusal, openWebcam } from './webcam';

type Listeners = Pick<PoseSourceProps, 'attention' | 'onFrame' | 'onFault'>;

const nextVideoFrame = (video: HTMLVideoElement) =>
  new Promise((resolve) => video.requestVideoFrameCallback(resolve));

/** Waits for a new frame only after the last is done, so a slow model drops frames. */
async function examineFrames(
  video: HTMLVideoElement,
  examine: Examine,
  { attention, onFrame }: Listeners,
  stopped: AbortSignal
): Promise<void> {
  let pacer = createPacer(MAX_FPS);
  let isFirst = true;
  while (!stopped.aborted) {
    await nextVideoFrame(video);
    const ts = performance.now();
    if (stopped.aborted || !isFrameDue(pacer, ts)) continue;
    // It only refers to the camera's own buffer, so the page's thread converts no pixels.
    const image = new VideoFrame(video);
    const examined = await examine({ image, ts, attention: attention(), isFirst });
    if (!stopped.aborted) onFrame({ ...unpackPose(examined.pose), previewFlipped: true });
    pacer = examined.pacer;
    isFirst = false;
  }
}

/** Plays the webcam in `video` and reports its poses, until the returned function is called. */
export function watchWebcam(video: HTMLVideoElement, listeners: Listeners): () => void {
  const watching = new AbortController();
  const stopped = watching.signal;
  const report: Listeners['onFault'] = (fault) => {
    if (!stopped.aborted) listeners.onFault(fault);
  };

  function play(stream: MediaStream): void {
    if (stopped.aborted) return closeWebcam(stream);
    stopped.addEventListener('abort', () => closeWebcam(stream));
    const [track] = stream.getVideoTracks();
    track.onmute = () => report('interrupted');
    // Whether it was unplugged or its permission was taken away shows when it is opened again.
    track.onended = () => report('camera');
    video.srcObject = stream;
  }

  openWebcam().then(play, (error) => report(isRefusal(error) ? 'permission' : 'camera'));
  const overdue = setTimeout(() => report('model'), LOAD_WITHIN_MS);
  loadExaminer()
    .finally(() => clearTimeout(overdue))
    .then((examine) => examineFrames(video, examine, listeners, stopped))
    .catch(() => report('model'));
  return () => watching.abort();
}
