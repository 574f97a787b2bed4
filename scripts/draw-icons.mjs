// Draws the app's icons: a padlock whose body is a timer, with the earned part in gold.
import { writeFileSync } from 'node:fs';

import loadCanvasKit from 'canvaskit-wasm';

const [GROUND, TEAL, GOLD] = ['#0D0D0F', '#2DD4BF', '#E3BE4A'];

// On a grid of 1024. A shape with no stroke width is filled.
const SHAPES = [
  { color: TEAL, stroke: 68, path: 'M376 420V330a136 136 0 0 1 272 0V420' },
  { color: TEAL, stroke: 68, path: 'M512 372a228 228 0 1 0 0 456a228 228 0 1 0 0-456Z' },
  { color: GOLD, path: 'M512 600V452a148 148 0 1 1-128.2 222Z' },
];

const ICONS = [
  { file: 'icon.png', size: 1024, scale: 1, ground: GROUND },
  // Android launchers may crop to the middle 61%.
  { file: 'adaptive-icon.png', size: 1024, scale: 0.7 },
  { file: 'favicon.png', size: 96, scale: 1.2, ground: GROUND },
];

const kit = await loadCanvasKit();

for (const { file, size, scale, ground } of ICONS) {
  const surface = kit.MakeSurface(size, size);
  const canvas = surface.getCanvas();
  canvas.clear(ground ? kit.parseColorString(ground) : kit.TRANSPARENT);
  canvas.translate(size / 2, size / 2);
  canvas.scale((scale * size) / 1024, (scale * size) / 1024);
  canvas.translate(-512, -512);
  for (const { color, stroke, path } of SHAPES) {
    const paint = new kit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(kit.parseColorString(color));
    paint.setStyle(stroke ? kit.PaintStyle.Stroke : kit.PaintStyle.Fill);
    paint.setStrokeWidth(stroke ?? 0);
    canvas.drawPath(kit.Path.MakeFromSVGString(path), paint);
  }
  writeFileSync(`src/assets/icons/${file}`, surface.makeImageSnapshot().encodeToBytes());
}
