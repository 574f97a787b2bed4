import { FLOAT32 } from './graph.mjs';
import { copyOfWeights, zeroWeights } from './weights.mjs';

/**
 * The heatmap is `mix(enlarge(coarse) + fine)`, where mixing leaves far fewer channels. Each step is
 * linear, so `enlarge(mix(coarse)) + mix(fine)` is the same for less work.
 */
export function mixBeforeEnlarging(graph, heatmap) {
  const mix = graph.makerOf(heatmap);
  const [sum, weights, bias] = mix.inputs;
  const add = graph.makerOf(sum);
  const [enlarged, fine] = add.inputs;
  const enlarge = graph.makerOf(enlarged);
  const [coarse, size] = enlarge.inputs;

  const channels = graph.shapeOf(heatmap).at(-1);
  const [mixedCoarse, mixedEnlarged, mixedFine] = [coarse, enlarged, fine].map((tensor) =>
    graph.addTensor(graph.shapeOf(tensor).with(-1, channels), FLOAT32)
  );
  const fineWeights = [copyOfWeights(graph, weights), zeroWeights(graph, channels)];
  graph.replace(enlarge);
  graph.replace(add);
  graph.replace(
    mix,
    graph.rewired(mix, [coarse, weights, bias], mixedCoarse),
    graph.rewired(enlarge, [mixedCoarse, size], mixedEnlarged),
    graph.rewired(mix, [fine, ...fineWeights], mixedFine),
    graph.rewired(add, [mixedEnlarged, mixedFine], heatmap)
  );
}
