// The native side of the camera, the resize plugin and the model runner, beneath their real
// JavaScript. Each export is what one library's mock needs.
import { DOT_MODELS, scaledTo, turnedClockwise } from './dottedBody';
import { fromNative } from './workletRuntime';

export const phone = {
  resizersMade: 0,
  wipe: () =>
    Object.assign(phone, {
      device: { sensorOrientation: 'portrait' },
      permission: 'not-determined',
      nowMs: 0,
      modelRuns: 0,
      inputSideError: 0,
      /** Called before each step. Throw from one to make the step fail. */
      beforeLoad() {},
      beforeResize() {},
      beforeRun() {},
    }),
};

function resize({ picture }, { crop, scale, rotation, pixelFormat, dataType }) {
  phone.beforeResize();
  // Any other crop would lose part of the picture, or read outside it.
  expect({ ...crop }).toEqual({ x: 0, y: 0, width: picture.width, height: picture.height });
  expect([pixelFormat, dataType]).toEqual(['rgba', 'uint8']);
  return turnedClockwise(scaledTo(picture, scale), parseInt(rotation, 10)).pixels.buffer;
}

function Camera(props) {
  phone.camera = props;
  return null;
}
Camera.getCameraPermissionStatus = () => phone.permission;
Camera.requestCameraPermission = async () => (phone.permission = phone.answer);

export const visionCamera = {
  Camera,
  useCameraDevice: () => phone.device,
  useCameraFormat: () => undefined,
  VisionCameraProxy: {
    initFrameProcessorPlugin() {
      phone.resizersMade++;
      return fromNative({ call: resize });
    },
  },
};

/** Only numbers, booleans, text and plain lists of them leave the camera's thread. */
const createRunOnJS = (callback) =>
  fromNative((...args) => callback(...JSON.parse(JSON.stringify(args))));

export const workletsCore = {
  Worklets: { createRunOnJS, createSharedValue: (value) => fromNative({ value }) },
  useRunOnJS: (callback) => require('react').useState(() => createRunOnJS(callback))[0],
};

export const tflite = {
  async loadTensorflowModel({ url }) {
    phone.beforeLoad();
    const { side, run } = DOT_MODELS[url];
    return {
      inputs: [{ dataType: 'uint8', shape: [1, side + phone.inputSideError, side, 4] }],
      runSync(inputs) {
        phone.modelRuns++;
        phone.beforeRun();
        return run(inputs);
      },
    };
  },
};

export const nitro = { NitroModules: { box: (model) => fromNative({ unbox: () => model }) } };

const assetAt = (localUri) => ({ downloadAsync: async () => ({ localUri }) });

export const modelAssets = {
  MODEL_ASSETS: { detector: assetAt('detector'), landmarks: assetAt('landmarks') },
};
