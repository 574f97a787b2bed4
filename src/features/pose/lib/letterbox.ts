import type { Point, PoseFrame, Size } from '../types';

export interface Letterbox extends Point, Size {
  scale: number;
}

type Shown = Pick<PoseFrame, 'previewFlipped' | 'previewTurn'>;

/** Where a picture lies when it is shown whole, centred in a view. */
export function letterbox(picture: Size, view: Size): Letterbox {
  const scale = Math.min(view.width / picture.width, view.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { x: (view.width - width) / 2, y: (view.height - height) / 2, width, height, scale };
}

/** Where a point of the picture is in the view that holds its preview. */
export function onPreview(point: Point, picture: Size, view: Size, shown: Shown = {}): Point {
  let { width, height } = picture;
  let { x, y } = point;
  if (shown.previewFlipped) x = width - x;
  for (let turned = 0; turned < (shown.previewTurn ?? 0); turned += 90) {
    [x, y, width, height] = [height - y, x, height, width];
  }
  const box = letterbox({ width, height }, view);
  return { x: box.x + x * box.scale, y: box.y + y * box.scale };
}
