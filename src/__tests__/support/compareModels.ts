// Run with tsx, since LiteRT.js does not load under Jest. Prints, for each output of each edited
// model, its largest difference from the stock model's output of the same length.
import { readFileSync } from 'node:fs';

import { loadAndCompile, Tensor } from '@litertjs/core';

import { loadNodeModels, STOCK_MODEL_FILES } from '../../../scripts/count/nodeModels';
import { stockInput } from '../../../scripts/models/stockInput';

async function compare(runEdited, name, black) {
  const stock = await loadAndCompile(new Uint8Array(readFileSync(STOCK_MODEL_FILES[name])), {
    accelerator: 'wasm',
  });
  const { shape } = stock.getInputDetails()[0];
  const rgba = new Uint8Array(shape[1] * shape[2] * 4).map(
    (_, at) => 128 + 127 * Math.sin((at >> 2) / (40 + (at % 4)))
  ).buffer;
  const stockOutputs = await stock.run(new Tensor(stockInput(rgba, black), shape));
  const expected = stockOutputs.map((output) => output.toTypedArray());
  return (await runEdited(name, rgba)).map((values) => {
    const same = expected.find(({ length }) => length === values.length);
    const error = values.reduce((most, value, at) => Math.max(most, Math.abs(value - same[at])), 0);
    return { length: values.length, error };
  });
}

void loadNodeModels().then(async (run) => {
  const landmarks = await compare(run, 'landmarks', 0);
  console.log(JSON.stringify({ landmarks, detector: await compare(run, 'detector', -1) }));
});
