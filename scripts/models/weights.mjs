// The model stores its weights as 16-bit floats, and widens each tensor with an operator of its own.
import { DEQUANTIZE, FLOAT16, FLOAT32 } from './graph.mjs';

const FLOAT16_BYTES = 2;

const storedFor = (graph, weights) => graph.makerOf(weights).inputs[0];

/** Keeps these positions along one axis, in this order. */
export function keepWeights(graph, weights, axis, kept) {
  const stored = storedFor(graph, weights);
  const [shape, data] = [graph.shapeOf(stored), graph.dataOf(stored)];
  const size = shape.slice(axis + 1).reduce((bytes, length) => bytes * length, FLOAT16_BYTES);
  const pieces = [];
  for (let row = 0; row < data.length; row += size * shape[axis]) {
    pieces.push(...kept.map((at) => data.subarray(row + at * size, row + (at + 1) * size)));
  }
  graph.narrow(stored, axis, kept.length, Buffer.concat(pieces));
  graph.narrow(weights, axis, kept.length);
}

function addWeights(graph, shape, data) {
  const weights = graph.addTensor(shape, FLOAT32);
  const stored = graph.addTensor(shape, FLOAT16, data);
  graph.operators.unshift(graph.makeOperator(DEQUANTIZE, [stored], weights));
  return weights;
}

export function copyOfWeights(graph, weights) {
  const data = Uint8Array.from(graph.dataOf(storedFor(graph, weights)));
  return addWeights(graph, graph.shapeOf(weights), data);
}

export function zeroWeights(graph, length) {
  return addWeights(graph, [length], new Uint8Array(length * FLOAT16_BYTES));
}
