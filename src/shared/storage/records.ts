import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Guard, isCount } from './guards';

const FORMAT_VERSION = 1;

// iOS keeps values of up to 1,024 characters in one shared file, and can lose a value that moves
// into it during a kill. A longer value has a file of its own, which is replaced atomically.
const MIN_STORED_LENGTH = 1025;

const EXPLANATIONS = {
  unreadable: 'The saved data could not be read.',
  corrupt: 'The saved data is damaged.',
  newer: 'The saved data comes from a newer version of Earned Time.',
  unwritable: 'That could not be saved. Free some storage and try again.',
};

export class StorageError extends Error {
  constructor(
    readonly fault: keyof typeof EXPLANATIONS,
    readonly key: string
  ) {
    super(EXPLANATIONS[fault]);
  }
}

function parseEnvelope(text: string): { version?: unknown; value?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// Having failed to read a value's file, iOS reports that value as missing until the app restarts.
const keysWithUnreadFiles = new Set<string>();

/** Undefined only when nothing was ever stored: a value that cannot be understood throws. */
export async function readRecord<T>(key: string, isValid: Guard<T>): Promise<T | undefined> {
  const text = await AsyncStorage.getItem(key).catch((error: { key?: string }) => {
    if (error.key === key) keysWithUnreadFiles.add(key);
    throw new StorageError('unreadable', key);
  });
  if (text === null && keysWithUnreadFiles.has(key)) throw new StorageError('unreadable', key);
  if (text === null) return undefined;
  const { version, value } = parseEnvelope(text) ?? {};
  if (isCount(version) && version > FORMAT_VERSION) throw new StorageError('newer', key);
  if (version !== FORMAT_VERSION || !isValid(value)) throw new StorageError('corrupt', key);
  return value;
}

export async function writeRecord(key: string, value: unknown): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, value }).padEnd(MIN_STORED_LENGTH);
  await AsyncStorage.setItem(key, text).catch(() => {
    throw new StorageError('unwritable', key);
  });
}

/** iOS caches a value even when writing it fails, so a failed write has to be taken back. */
export async function replaceRecord<T>(key: string, saved: T | undefined, value: T): Promise<void> {
  try {
    await writeRecord(key, value);
  } catch (error) {
    if (saved !== undefined) await writeRecord(key, saved).catch(() => undefined);
    throw error;
  }
}

export async function eraseRecords(isWanted: (key: string) => boolean): Promise<void> {
  // AsyncStorage.clear() fails on iOS when nothing has been stored yet.
  const keys = (await AsyncStorage.getAllKeys()).filter(isWanted);
  await AsyncStorage.multiRemove(keys).catch(() => {
    throw new StorageError('unwritable', keys.join());
  });
  for (const key of keysWithUnreadFiles) if (isWanted(key)) keysWithUnreadFiles.delete(key);
}
