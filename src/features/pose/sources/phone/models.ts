import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { type BoxedHybridObject, NitroModules } from 'react-native-nitro-modules';

import { DETECTOR_SIDE } from '../../lib/detection';
import { LANDMARKS_SIDE } from '../../lib/landmarks';
import type { ModelName } from '../../lib/look';
import { MODEL_ASSETS } from '../modelAssets';

/** Boxed, because a worklet can capture a Nitro object in no other form. */
export type BoxedModels = Record<ModelName, BoxedHybridObject<TfliteModel>>;

async function loadModel(name: ModelName, side: number): Promise<BoxedHybridObject<TfliteModel>> {
  // In an Android release build only the downloaded copy has an address that can be opened.
  const { localUri } = await MODEL_ASSETS[name].downloadAsync();
  const model = await loadTensorflowModel({ url: localUri! }, []);
  // Given an input of the wrong size, a model says nothing and runs on what it had before.
  const [{ dataType, shape }] = model.inputs;
  if (dataType !== 'uint8' || shape.join() !== [1, side, side, 4].join()) {
    throw new Error(`The ${name} model takes ${dataType} ${shape.join(' x ')}.`);
  }
  return NitroModules.box(model);
}

async function loadBoth(): Promise<BoxedModels> {
  return {
    detector: await loadModel('detector', DETECTOR_SIDE),
    landmarks: await loadModel('landmarks', LANDMARKS_SIDE),
  };
}

let loading: Promise<BoxedModels> | null = null;

/** Loads them once, on the CPU, and again only after a failure. */
export function loadModels(): Promise<BoxedModels> {
  return (loading ??= loadBoth().catch((error) => {
    loading = null;
    throw error;
  }));
}
