import { create } from 'zustand';

import { createQueue } from '../queue';
import type { Guard } from './guards';
import { eraseRecords, readRecord, replaceRecord, type StorageError } from './records';

interface StoredValue<T> {
  /** The last value read or written. What failed to save is never shown. */
  get(): T;
  useValue<Part>(select: (value: T) => Part): Part;
  subscribe(listener: (value: T, previous: T) => void): () => void;
  load(): Promise<T>;
  /** Reads, changes and writes as one step. Returning the same value writes nothing. */
  update(change: (current: T) => T): Promise<T>;
}

interface Options<T> {
  key: string;
  initial: T;
  isValid: Guard<T>;
  /** For what is none of the user's own: a damaged record is written over, and not reported. */
  isDisposable?: boolean;
}

const inOrder = createQueue();
const forgetters = new Map<string, () => void>();
const keptThroughReset = new Set<string>();

export function createStoredValue<T>(options: Options<T>): StoredValue<T> {
  const { key, initial, isValid, isDisposable } = options;
  const useStore = create(() => ({ value: initial }));
  const get = (): T => useStore.getState().value;
  forgetters.set(key, () => useStore.setState({ value: initial }));

  const read = (): Promise<T | undefined> =>
    readRecord(key, isValid).catch((error: StorageError) => {
      if (isDisposable && error.fault === 'corrupt') return undefined;
      throw error;
    });

  // Reading before every write keeps a value that cannot be understood from being overwritten.
  const update: StoredValue<T>['update'] = (change) =>
    inOrder(async () => {
      const saved = await read();
      const stored = saved ?? get();
      const value = change(stored);
      if (value !== stored) await replaceRecord(key, saved, value);
      if (JSON.stringify(value) !== JSON.stringify(get())) useStore.setState({ value });
      return value;
    });

  return {
    get,
    update,
    load: () => update((stored) => stored),
    useValue: (select) => useStore(({ value }) => select(value)),
    subscribe: (listener) => useStore.subscribe((now, before) => listener(now.value, before.value)),
  };
}

/** For a record that is not the app's own to erase. */
export function keepThroughReset(key: string): void {
  keptThroughReset.add(key);
}

/** Erases the values whose keys are wanted, from storage and from memory. By default, all. */
export function eraseStoredValues(
  isWanted = (key: string): boolean => !keptThroughReset.has(key)
): Promise<void> {
  return inOrder(async () => {
    await eraseRecords(isWanted);
    for (const [key, forget] of forgetters) if (isWanted(key)) forget();
  });
}
