import { ADD, CONV_2D, DEPTHWISE_CONV_2D, FLOAT32, INT32, MAX_POOL_2D, PAD } from './graph.mjs';
import { keepWeights } from './weights.mjs';

const [FIRST_AXIS, CHANNEL_AXIS] = [0, 3];
/** The operators that treat each channel by itself, and how many of their inputs have channels. */
const CHANNEL_WISE = { [ADD]: 2, [DEPTHWISE_CONV_2D]: 1, [MAX_POOL_2D]: 1, [PAD]: 1 };

const channelsOf = (graph, tensor) => [...Array(graph.shapeOf(tensor)[CHANNEL_AXIS]).keys()];

/** The tensors that have the same channels as this one, in the same order. */
function sharingChannels(graph, tensor) {
  const links = graph.operators
    .filter(({ code }) => code in CHANNEL_WISE)
    .map(({ code, inputs, output }) => [output, ...inputs.slice(0, CHANNEL_WISE[code])]);
  const sharing = new Set([tensor]);
  for (const member of sharing) {
    links
      .filter((link) => link.includes(member))
      .flat()
      .forEach((other) => sharing.add(other));
  }
  return sharing;
}

/** Leaves these channels, in this order, in a tensor and in all that makes or reads them. */
function arrangeChannels(graph, tensor, channels) {
  const sharing = sharingChannels(graph, tensor);
  for (const { code, inputs, output } of graph.operators) {
    if (code !== CONV_2D && code !== DEPTHWISE_CONV_2D) continue;
    const [input, weights, bias] = inputs;
    if (sharing.has(input)) keepWeights(graph, weights, CHANNEL_AXIS, channels);
    if (!sharing.has(output)) continue;
    if (code === CONV_2D) keepWeights(graph, weights, FIRST_AXIS, channels);
    keepWeights(graph, bias, FIRST_AXIS, channels);
  }
  sharing.forEach((member) => graph.narrow(member, CHANNEL_AXIS, channels.length));
}

export function keepChannels(graph, tensor, isKept) {
  arrangeChannels(graph, tensor, channelsOf(graph, tensor).filter(isKept));
}

/**
 * Stops working out channels that are taken for 0. Where later layers add to them they must still
 * exist, so they are put last and filled in by padding.
 */
export function skipSilentChannels(graph, tensor, silent) {
  const heard = channelsOf(graph, tensor).filter((channel) => !silent.includes(channel));
  const isAddedTo = [...sharingChannels(graph, tensor)].some(
    (member) => graph.makerOf(member).code === ADD
  );
  if (!isAddedTo) return arrangeChannels(graph, tensor, heard);

  arrangeChannels(graph, tensor, [...heard, ...silent]);
  const maker = graph.makerOf(tensor);
  const narrow = graph.addTensor(graph.shapeOf(tensor), FLOAT32);
  graph.replace(maker, graph.rewired(maker, maker.inputs, narrow));
  keepChannels(graph, narrow, (channel) => channel < heard.length);
  const widths = graph.addTensor([4, 2], INT32, Int32Array.of(0, 0, 0, 0, 0, 0, 0, silent.length));
  const narrowMaker = graph.makerOf(narrow);
  graph.replace(narrowMaker, narrowMaker, graph.makeOperator(PAD, [narrow, widths], tensor));
}
