import type { Point, Size } from '../types';

export interface Letterbox extends Point, Size {
  scale: number;
}

/** Where a picture lies when it is shown whole, centred in a view. */
export function letterbox(picture: Size, view: Size): Letterbox {
  const scale = Math.min(view.width / picture.width, view.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { x: (view.width - width) / 2, y: (view.height - height) / 2, width, height, scale };
}

/** Where a point of the picture is on its preview. */
export function onPreview({ x, y }: Point, box: Letterbox, flipped = false): Point {
  return {
    x: box.x + (flipped ? box.width - x * box.scale : x * box.scale),
    y: box.y + y * box.scale,
  };
}
