import { useEffect } from 'react';
import { create } from 'zustand';

import { closeWebcam, isRefusal, openWebcam } from './sources/browser/webcam';
import type { CameraPermission } from './types';

const useStatus = create<CameraPermission['status']>(() => 'undetermined');

async function request(): Promise<boolean> {
  // A missing or busy webcam is no refusal: the session says what is wrong with it.
  const refused = await openWebcam().then(closeWebcam, isRefusal);
  useStatus.setState(refused ? 'denied' : 'granted', true);
  return !refused;
}

let watched: PermissionStatus | undefined;

async function watchPermission(): Promise<void> {
  const permission = (watched ??= await navigator.permissions.query({ name: 'camera' }));
  permission.onchange = () =>
    useStatus.setState(permission.state === 'prompt' ? 'undetermined' : permission.state, true);
  if (permission.state !== 'prompt') useStatus.setState(permission.state, true);
}

export function useCameraPermission(): CameraPermission {
  useEffect(() => {
    // A browser that cannot say leaves it undetermined until the user is asked.
    watchPermission().catch(() => {});
  }, []);
  return { status: useStatus(), request };
}
