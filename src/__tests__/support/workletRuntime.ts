// Runs a worklet as react-native-worklets-core does: its source text alone, in an empty JavaScript
// context, with a fresh copy of what it captured on each call.
import { createContext, runInContext } from 'node:vm';

const hostValues = new WeakSet();

/** Marks what native code would provide, which crosses between runtimes as it is. */
export function fromNative(value) {
  hostValues.add(value);
  return value;
}

export function createWorkletRuntime(performance) {
  const context = createContext({ performance });

  function shareFunction(original) {
    if (!original.__initData) {
      return () => {
        throw new Error(`Regular javascript function '${original.name}' cannot be shared.`);
      };
    }
    const compiled = runInContext(`(${original.__initData.code}\n)`, context);
    const copyClosure = share(original.__closure);
    return (...args) => compiled.call({ __closure: copyClosure() }, ...args);
  }

  /** Captures a value now, and returns what copies it into the runtime. */
  function share(value) {
    if (Object(value) !== value || hostValues.has(value)) return () => value;
    if (typeof value === 'function') {
      const shared = shareFunction(value);
      return () => shared;
    }
    if (ArrayBuffer.isView(value) || value instanceof ArrayBuffer) {
      throw new Error('Array buffers are not supported as shared values.');
    }
    const parts = Object.entries(value).map(([key, part]) => [key, share(part)]);
    return () =>
      Object.assign(
        Array.isArray(value) ? [] : {},
        Object.fromEntries(parts.map(([key, copy]) => [key, copy()]))
      );
  }

  return { load: (worklet) => share(worklet)() };
}
