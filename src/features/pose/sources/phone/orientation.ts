import type { Orientation } from 'react-native-vision-camera';

/** Clockwise degrees that set upright a frame, or a screen, of this orientation. */
export function turnOf(orientation: Orientation): number {
  'worklet';
  return { portrait: 0, 'landscape-right': 90, 'portrait-upside-down': 180, 'landscape-left': 270 }[
    orientation
  ];
}

/** `portraitTurn` sets the frame upright on a portrait screen. A mirror reverses the screen's turn. */
export function uprightTurn(portraitTurn: number, screenTurn: number, isMirrored: boolean): number {
  'worklet';
  return (360 + portraitTurn + (isMirrored ? -screenTurn : screenTurn)) % 360;
}
