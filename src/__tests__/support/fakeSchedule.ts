// How iOS reads a DeviceActivitySchedule: when it calls back, and which schedules it refuses.
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const isDated = (components) => components.year !== undefined;
const sinceMidnight = ({ hour = 0, minute = 0, second = 0 }) =>
  ((hour * 60 + minute) * 60 + second) * 1000;

/** `zone` gives the local offset from UTC at a moment, in milliseconds. */
function toUtc(localMs, components, zone) {
  if (components.timeZoneOffsetInSeconds !== undefined) {
    return localMs - components.timeZoneOffsetInSeconds * 1000;
  }
  return localMs - zone(localMs - zone(localMs));
}

/** The interval that is under way at `now`, or else the next. Null when the last is over. */
export function intervalAt({ intervalStart, intervalEnd }, now, zone) {
  if (isDated(intervalStart)) {
    const [start, end] = [intervalStart, intervalEnd].map((parts) =>
      toUtc(Date.UTC(parts.year, parts.month - 1, parts.day) + sinceMidnight(parts), parts, zone)
    );
    return end > now ? { start, end } : null;
  }
  const length = (sinceMidnight(intervalEnd) - sinceMidnight(intervalStart) + DAY) % DAY;
  const today = Math.floor((now + zone(now)) / DAY) * DAY + sinceMidnight(intervalStart);
  return [today - DAY, today, today + DAY]
    .map((local) => ({
      start: toUtc(local, intervalStart, zone),
      end: toUtc(local + length, intervalEnd, zone),
    }))
    .find(({ end }) => end > now);
}

export function checkSchedule(schedule, now, zone) {
  const interval = intervalAt(schedule, now, zone);
  if (!interval) throw new Error('invalidDateComponents');
  if (interval.end - interval.start < 15 * MINUTE) throw new Error('intervalTooShort');
  if (interval.end - interval.start > 7 * DAY) throw new Error('intervalTooLong');
}

/** Mixing dated and time-only components is accepted, and then never calls back. */
export function isSilent({ intervalStart, intervalEnd }) {
  return isDated(intervalStart) !== isDated(intervalEnd);
}

/** The callbacks that fall due after `from`, up to and including `to`. */
export function callbacksBetween(schedule, from, to, zone) {
  const due = [];
  let interval = intervalAt(schedule, from, zone);
  while (interval && interval.start <= to) {
    due.push({ name: 'intervalDidStart', at: interval.start });
    if (schedule.warningTime) {
      const at = interval.end - sinceMidnight(schedule.warningTime);
      due.push({ name: 'intervalWillEndWarning', at });
    }
    due.push({ name: 'intervalDidEnd', at: interval.end });
    interval = schedule.repeats ? intervalAt(schedule, interval.end, zone) : null;
  }
  return due.filter(({ at }) => at > from && at <= to);
}
