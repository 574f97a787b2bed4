import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Orientation } from 'react-native-vision-camera';

import { turnOf } from './orientation';

/** A phone that is nearly flat, or on its corner, reports one way up and then another. */
const SETTLE_MS = 500;

export interface Turns {
  /** Anticlockwise degrees by which the phone is turned, whatever its screen does. */
  heldTurn: number;
  /** How far the screen is behind that, as it is under the rotation lock. */
  previewTurn: number;
}

export function useTurns() {
  const [screen, setScreen] = useState<Orientation>('portrait');
  const [sensed, setSensed] = useState<Orientation>('portrait');
  const [held, setHeld] = useState<Orientation>('portrait');
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    const timer = setTimeout(() => setHeld(sensed), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [sensed]);

  // A screen also turns on a phone that leans back too far for the camera's own sensing.
  function onScreenTurned(orientation: Orientation): void {
    if (orientation === screen) return;
    setScreen(orientation);
    setSensed(orientation);
    setHeld(orientation);
  }

  // Android reports portrait for a screen that was already turned when the camera started.
  const screenTurn = turnOf(width > height && screen === 'portrait' ? held : screen);
  const turns: Turns = {
    heldTurn: turnOf(held),
    previewTurn: (360 + turnOf(held) - screenTurn) % 360,
  };
  return { turns, onScreenTurned, onPhoneTurned: setSensed };
}
