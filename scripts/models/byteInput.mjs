import { CONV_2D, DEQUANTIZE, FLOAT32, UINT8 } from './graph.mjs';

/** The schema's number for a convolution's options, then same padding and strides of 1. */
const PLAIN_CONV_2D = [1, 0, 1, 1];

/**
 * Puts an input of RGBA bytes in front of the model's own, and returns it. `black` is what the stock
 * model takes for black; white is 1.
 */
export function addByteInput(graph, black) {
  const shape = [...graph.shapeOf(graph.input).slice(0, 3), 4];
  const rgba = graph.addTensor(shape, UINT8);
  const floats = graph.addTensor(shape, FLOAT32);
  // A convolution of one pixel scales each colour and leaves out the alpha.
  const scale = (1 - black) / 255;
  const scales = [0, 1, 2].flatMap((to) => [0, 1, 2, 3].map((from) => (from === to ? scale : 0)));
  const weights = graph.addTensor([3, 1, 1, 4], FLOAT32, Float32Array.from(scales));
  const bias = graph.addTensor([3], FLOAT32, Float32Array.of(black, black, black));
  graph.operators.unshift(
    graph.makeOperator(DEQUANTIZE, [rgba], floats),
    graph.makeOperator(CONV_2D, [floats, weights, bias], graph.input, PLAIN_CONV_2D)
  );
  return rgba;
}
