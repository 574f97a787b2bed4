import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import type { CameraPermission } from './types';

export function useCameraPermission(): CameraPermission {
  const [reported, setReported] = useState(() => Camera.getCameraPermissionStatus());
  const [asked, setAsked] = useState(false);

  // The user may come back from Settings with another answer.
  useEffect(() => {
    const watch = AppState.addEventListener('change', () =>
      setReported(Camera.getCameraPermissionStatus())
    );
    return () => watch.remove();
  }, []);

  const request = useCallback(async () => {
    const answer = await Camera.requestCameraPermission();
    setReported(answer);
    setAsked(true);
    return answer === 'granted';
  }, []);

  if (reported === 'granted') return { status: 'granted', request };
  // Android reports a permission that was never asked for as denied, so only asking tells.
  const mayAsk = Platform.OS === 'android' ? !asked : reported === 'not-determined';
  return { status: mayAsk ? 'undetermined' : 'denied', request };
}
