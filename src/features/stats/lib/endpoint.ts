const HTTPS_OR_LOOPBACK = /^(https:\/\/[^/\s]|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/;

export function endpointFault(): string | null {
  const refused = process.env.EXPO_PUBLIC_STATS_URL && !statsEndpoint();
  return refused ? "This build's EXPO_PUBLIC_STATS_URL is not an HTTPS address." : null;
}

/** Null when the build has no address, or one that would send statistics unencrypted. */
export function statsEndpoint(): string | null {
  const url = process.env.EXPO_PUBLIC_STATS_URL ?? '';
  return HTTPS_OR_LOOPBACK.test(url) ? url : null;
}
