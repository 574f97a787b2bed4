import type { StatEvent } from '../types';

const MAX_QUEUED_EVENTS = 500;

export interface Outbox {
  /** How many events have left the front, sent or dropped: the position of `events[0]`. */
  start: number;
  events: StatEvent[];
}

export function endOf({ start, events }: Outbox): number {
  return start + events.length;
}

/** Positions stay fixed as events come and go, so a late answer removes only what was sent. */
export function withoutEventsBefore(outbox: Outbox, position: number): Outbox {
  if (position <= outbox.start) return outbox;
  return { start: position, events: outbox.events.slice(position - outbox.start) };
}

export function withEvent(outbox: Outbox, event: StatEvent): Outbox {
  const longer = { ...outbox, events: [...outbox.events, event] };
  return withoutEventsBefore(longer, endOf(longer) - MAX_QUEUED_EVENTS);
}
