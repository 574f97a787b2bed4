import { type CompiledModel, loadAndCompile, Tensor } from '@litertjs/core';

import type { ModelName } from './look';
import type { RunModel } from './shot';

async function runCompiled(model: CompiledModel, input: ArrayBuffer): Promise<Float32Array[]> {
  const tensor = new Tensor(new Uint8Array(input), model.getInputDetails()[0].shape);
  const outputs = await model.run(tensor).finally(() => tensor.delete());
  return outputs.map((output) => {
    const values = output.toTypedArray();
    output.delete();
    return values as Float32Array;
  });
}

/** For the browser and for Node, once LiteRT.js is loaded. Takes each model's address or bytes. */
export async function compileModels(
  files: Record<ModelName, string | Uint8Array>
): Promise<RunModel> {
  const models = {
    detector: await loadAndCompile(files.detector, { accelerator: 'wasm' }),
    landmarks: await loadAndCompile(files.landmarks, { accelerator: 'wasm' }),
  };
  return (model, input) => runCompiled(models[model], input);
}
