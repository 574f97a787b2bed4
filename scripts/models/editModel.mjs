import { addByteInput } from './byteInput.mjs';
import { keepChannels, skipSilentChannels } from './channels.mjs';
import { openGraph } from './graph.mjs';
import { mixBeforeEnlarging } from './heatmap.mjs';
import { SILENT_CHANNELS } from './silentChannels.mjs';

const NOTICE = 'BlazePose by Google LLC (Apache-2.0), edited for Earned Time: see its notices.';

/** Of the model's 39: the nose, the 12 limb joints, and the two that say where to look next. */
const READ_LANDMARKS = [0, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28, 33, 34];
/** Tensors of the stock landmark model. Its other output, a mask of the body, is never read. */
const [POSITIONS, BODY_FLAG, HEATMAP, WORLD] = [336, 341, 298, 338];
const OUTPUTS = [POSITIONS, BODY_FLAG, HEATMAP, WORLD];

export function editDetector(stock) {
  const graph = openGraph(stock);
  return graph.save(addByteInput(graph, -1), graph.outputs, NOTICE);
}

/** Leaves out the work whose result is never read, or has never been seen to leave 0. */
export function editLandmarkModel(stock) {
  const graph = openGraph(stock);
  graph.dropAllBut(OUTPUTS);
  const isRead = (perLandmark) => (channel) =>
    READ_LANDMARKS.includes(Math.floor(channel / perLandmark));
  keepChannels(graph, POSITIONS, isRead(5));
  keepChannels(graph, HEATMAP, isRead(1));
  keepChannels(graph, WORLD, isRead(3));
  mixBeforeEnlarging(graph, HEATMAP);
  for (const [tensor, silent] of Object.entries(SILENT_CHANNELS)) {
    skipSilentChannels(graph, Number(tensor), silent);
  }
  return graph.save(addByteInput(graph, 0), OUTPUTS, NOTICE);
}
