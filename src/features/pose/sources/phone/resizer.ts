import { createResizePlugin, type ResizePlugin } from 'vision-camera-resize-plugin';

let resizer: ResizePlugin | undefined;

/** One for the life of the app, because on Android each one leaks its buffers. */
export function sharedResizer(): ResizePlugin {
  return (resizer ??= createResizePlugin());
}
