import {
  createCameraWatch,
  STALLED_AFTER_MS,
  START_WITHIN_MS,
} from '@/features/session/lib/cameraWatch';

test('a source that is still loading its models is left alone, and one that never starts is restarted', () => {
  const watch = createCameraWatch(0);
  expect(watch.read(START_WITHIN_MS - 1)).toMatchObject({
    starting: true,
    trouble: null,
    restarts: 0,
  });
  expect(watch.read(START_WITHIN_MS)).toMatchObject({ trouble: 'stalled', restarts: 1 });
  expect(watch.read(2 * START_WITHIN_MS - 1).restarts).toBe(1);
  expect(watch.read(2 * START_WITHIN_MS).restarts).toBe(2);
});

test('silence becomes a stall only well after it has become lost sight', () => {
  const watch = createCameraWatch(0);
  watch.frame(100);
  expect(watch.read(100 + STALLED_AFTER_MS - 1)).toMatchObject({ trouble: null, live: false });
  expect(watch.read(100 + STALLED_AFTER_MS)).toMatchObject({ trouble: 'stalled', restarts: 1 });
});

test('a fault that is reported over and over still gets its restart', () => {
  const watch = createCameraWatch(0);
  for (let now = 0; now < 2000; now += 100) watch.fault('camera', now);
  expect(watch.read(2000).restarts).toBe(1);
});

test('frames that come back by themselves call the restart off', () => {
  const watch = createCameraWatch(0);
  watch.fault('interrupted', 0);
  for (let now = 1000; now <= 10_000; now += 200) watch.frame(now);
  expect(watch.read(10_000)).toMatchObject({ trouble: null, restarts: 0 });
});

test('one stray frame does not end a fault, and the camera is still restarted', () => {
  const watch = createCameraWatch(0);
  watch.fault('camera', 0);
  watch.frame(100);
  for (let now = 100; now < 100 + STALLED_AFTER_MS; now += 100) {
    expect(watch.read(now).trouble).toBe('camera');
  }
  expect(watch.read(100 + STALLED_AFTER_MS).restarts).toBe(1);
});

test('a refused permission is tried again only on the way back from the background', () => {
  const watch = createCameraWatch(0);
  watch.fault('permission', 0);
  expect(watch.read(120_000)).toMatchObject({ trouble: 'permission', restarts: 0 });
  watch.resume(120_000);
  expect(watch.read(120_000)).toMatchObject({ trouble: null, restarts: 1 });
});
