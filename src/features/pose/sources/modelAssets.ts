import { Asset } from 'expo-asset';

import detector from '@/assets/models/pose_detector.tflite';
import landmarks from '@/assets/models/pose_landmarks.tflite';

import type { ModelName } from '../lib/look';

export const MODEL_ASSETS: Record<ModelName, Asset> = {
  detector: Asset.fromModule(detector),
  landmarks: Asset.fromModule(landmarks),
};
