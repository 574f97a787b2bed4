/** An edited model's RGBA bytes as its stock form takes them: RGB, from `black` to 1. */
export function stockInput(rgba: ArrayBuffer, black: number): Float32Array<ArrayBuffer> {
  const step = Math.fround((1 - black) / 255);
  const bytes = new Uint8Array(rgba);
  const colours = new Float32Array((bytes.length / 4) * 3);
  return colours.map((_, at) => black + bytes[at + Math.floor(at / 3)] * step);
}
