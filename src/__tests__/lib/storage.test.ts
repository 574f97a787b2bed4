import { isCount, shape } from '@/shared/storage/guards';
import { createStoredValue, eraseStoredValues } from '@/shared/storage/storedValue';

import { fakeStorage } from '../support/fakeStorage';
import { fillDisk, freeDisk } from '../support/process';

const counter = createStoredValue({
  key: 'counter',
  initial: { count: 0 },
  isValid: shape({ count: isCount }),
});
const addOne = () => counter.update(({ count }) => ({ count: count + 1 }));

afterEach(() => jest.restoreAllMocks());

test('loading a fresh install writes nothing', async () => {
  expect(await counter.load()).toEqual({ count: 0 });
  expect(fakeStorage.values.size).toBe(0);
});

test('updates made at the same time are all kept', async () => {
  fakeStorage.put('counter', { count: 10 });
  await Promise.all([addOne(), addOne(), addOne()]);
  expect(fakeStorage.get('counter')).toEqual({ count: 13 });
  expect(counter.get()).toEqual({ count: 13 });
});

test('a short value is padded past 1,024 characters, so that iOS gives it a file', async () => {
  await addOne();
  const text = fakeStorage.values.get('counter');
  expect(text).toHaveLength(1025);
  expect(text.trimEnd()).toBe('{"version":1,"value":{"count":1}}');
});

test('a failed write is reported and not shown, and does not stop the next', async () => {
  await addOne();
  fillDisk();
  await expect(addOne()).rejects.toMatchObject({ fault: 'unwritable', key: 'counter' });
  expect(counter.get()).toEqual({ count: 1 });
  freeDisk();
  expect(await addOne()).toEqual({ count: 2 });
});

test('a failed write that iOS has cached is not read back as saved', async () => {
  await addOne();
  jest.spyOn(fakeStorage.api, 'setItem').mockImplementation(async (key, text) => {
    fakeStorage.values.set(key, text);
    throw new Error('Failed to write value.');
  });
  await expect(addOne()).rejects.toMatchObject({ fault: 'unwritable' });
  expect(await counter.load()).toEqual({ count: 1 });
});

test('a failed read never saves the starting value', async () => {
  fakeStorage.put('counter', { count: 42 });
  fakeStorage.beforeRead = () => {
    throw new Error('locked');
  };
  await expect(addOne()).rejects.toMatchObject({ fault: 'unreadable' });
  fakeStorage.beforeRead = () => {};
  expect(await counter.load()).toEqual({ count: 42 });
});

test('a file that iOS failed to read, and then calls missing, is not a fresh install', async () => {
  fakeStorage.put('counter', { count: 42 });
  jest
    .spyOn(fakeStorage.api, 'getItem')
    .mockRejectedValueOnce(Object.assign(new Error('Failed to read'), { key: 'counter' }))
    .mockResolvedValue(null);
  await expect(counter.load()).rejects.toMatchObject({ fault: 'unreadable' });
  await expect(addOne()).rejects.toMatchObject({ fault: 'unreadable' });
  expect(fakeStorage.get('counter')).toEqual({ count: 42 });

  await eraseStoredValues();
  expect(await counter.load()).toEqual({ count: 0 });
});

test.each([
  ['corrupt', '{"version":1,"value":{"cou'],
  ['corrupt', ''],
  ['corrupt', 'null'],
  ['corrupt', '{"count":3}'],
  ['corrupt', '{"version":1,"value":{"count":-1}}'],
  ['corrupt', '{"version":1,"value":{"count":1.5}}'],
  ['corrupt', '{"version":1,"value":{"count":"3"}}'],
  ['newer', '{"version":2,"value":{"count":3}}'],
])('a %s value is reported and kept: %s', async (fault, text) => {
  fakeStorage.values.set('counter', text);
  await expect(counter.load()).rejects.toMatchObject({ fault, key: 'counter' });
  await expect(addOne()).rejects.toMatchObject({ fault });
  expect(fakeStorage.values.get('counter')).toBe(text);
});

test('erasing empties storage and memory, damaged values included', async () => {
  await addOne();
  fakeStorage.values.set('other', 'damaged');
  await eraseStoredValues();
  expect(fakeStorage.values.size).toBe(0);
  expect(counter.get()).toEqual({ count: 0 });
});
