/** An edited model's RGBA bytes as its stock form takes them: RGB, from `black` to 1. */
export function stockInput(rgba: ArrayBuffer, black: number): Float32Array<ArrayBuffer> {
  const step = Math.fround((1 - black) / 255);
  const colours = new Uint8Array(rgba).filter((_, at) => at % 4 < 3);
  return Float32Array.from(colours, (byte) => black + byte * step);
}
