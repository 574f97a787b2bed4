import { fakeStorage } from './fakeStorage';

const PAGE_SIZE = 20;

export function sessionEntry(reps, atMs, changes = {}) {
  const at = new Date(atMs).toISOString();
  return {
    kind: 'session',
    id: `session-${reps}-${atMs}`,
    exercise: 'squat',
    startedAt: at,
    endedAt: at,
    reps,
    heldSeconds: 0,
    rateTenths: 10,
    earnedTenths: reps * 10,
    ...changes,
  };
}

export function unlockEntry(minutesSpent, atMs, refundedMinutes = 0) {
  const at = new Date(atMs).toISOString();
  const times = { startedAt: at, endsAt: at, endedEarlyAt: refundedMinutes > 0 ? at : null };
  return { kind: 'unlock', id: `unlock-${atMs}`, minutesSpent, refundedMinutes, ...times };
}

/** Oldest first, nine hours apart and ending now, so 10,000 are ten years. Entry n has n reps. */
export function sessionsUpTo(count) {
  const nowMs = Date.now();
  return Array.from({ length: count }, (_, index) =>
    sessionEntry(index + 1, nowMs - (count - index - 1) * 9 * 3_600_000)
  );
}

/** The stored records that hold these entries, which are given oldest first. */
export function historyRecords(entries) {
  const records = {};
  for (let number = 0; number * PAGE_SIZE < entries.length; number++) {
    const page = entries.slice(number * PAGE_SIZE, (number + 1) * PAGE_SIZE).reverse();
    if ((number + 1) * PAGE_SIZE < entries.length) records[`history.${number}`] = page;
    else records.history = { number, entries: page };
  }
  return records;
}

export function seedHistory(entries) {
  for (const [key, value] of Object.entries(historyRecords(entries))) fakeStorage.put(key, value);
}

/** A session as it reaches the bank. */
export function finishedSession(reps, changes = {}) {
  const { id, exercise, startedAt, heldSeconds, rateTenths } = sessionEntry(reps, Date.now());
  return { id, exercise, startedAt, savedAt: startedAt, reps, heldSeconds, rateTenths, ...changes };
}
