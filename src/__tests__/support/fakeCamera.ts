// Stands in for the phone's PoseSource and its permission in every test that renders a screen.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createPerformance, perform } from '@/features/pose/scripted/perform';

let source = null;

// Required late: the Testing Library adds hooks when it loads, and this file loads inside one.
const act = (step) => require('@testing-library/react-native').act(step);
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

export const fakeCamera = {
  wipe() {
    source = null;
    Object.assign(fakeCamera, { permission: 'granted', answer: true, mounts: 0 });
  },
  get isOn() {
    return source?.active === true;
  },
  /** Gives the frames as far apart as their `ts` says, stamped with Jest's clock. */
  async playFrames(frames, durationMs = frames.at(-1).ts + 1000 / 15) {
    let played = 0;
    for (const frame of frames) {
      await act(async () => {
        await wait(Math.round(frame.ts) - played);
        if (fakeCamera.isOn) source.onFrame({ ...frame, ts: performance.now() });
      });
      played = Math.round(frame.ts);
    }
    await act(() => wait(Math.max(0, Math.round(durationMs) - played)));
  },
  play: (script, scene = {}) =>
    fakeCamera.playFrames(perform(script, scene), createPerformance(script, scene).durationMs),
  fail: (fault) => act(async () => source.onFault(fault)),
};

export function CameraPoseSource(props) {
  useEffect(() => {
    source = props;
    return () => {
      source = null;
    };
  });
  useEffect(() => {
    fakeCamera.mounts++;
  }, []);
  return null;
}

export function useCameraPermission() {
  const [, rerender] = useState({});
  useEffect(() => {
    const watch = AppState.addEventListener('change', () => rerender({}));
    return () => watch.remove();
  }, []);
  return {
    status: fakeCamera.permission,
    async request() {
      if (fakeCamera.permission === 'undetermined') {
        fakeCamera.permission = fakeCamera.answer ? 'granted' : 'denied';
      }
      rerender({});
      return fakeCamera.permission === 'granted';
    },
  };
}
