/**
 * A clock that the user cannot set. On an iPhone it starts at boot and runs through sleep.
 * Elsewhere it starts with the app, so a restart looks like a reboot.
 */
export function uptimeMs(): number {
  return Math.round(performance.now());
}

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

/** As is usual in the device's language and region. */
export function uses24HourClock(): boolean {
  return !hour12;
}
