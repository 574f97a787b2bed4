import type { Orientation } from 'react-native-vision-camera';

/** Clockwise degrees that set upright a frame, or a phone, of this orientation. */
export function turnOf(orientation: Orientation): number {
  'worklet';
  return { portrait: 0, 'landscape-right': 90, 'portrait-upside-down': 180, 'landscape-left': 270 }[
    orientation
  ];
}

/** `portraitTurn` sets the frame upright for a phone in portrait. A mirror reverses the phone's turn. */
export function uprightTurn(portraitTurn: number, heldTurn: number, isMirrored: boolean): number {
  'worklet';
  return (360 + portraitTurn + (isMirrored ? -heldTurn : heldTurn)) % 360;
}
