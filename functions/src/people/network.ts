/**
 * The caller's IPv4 address, or the /64 of their IPv6 address, which one subscriber holds whole. A client can
 * send any `X-Forwarded-For`, but Google's front end adds the address that it saw, so only the last counts.
 */
export function networkOf(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  return address.replace(/::.*/, '').split(':').slice(0, 4).join(':');
}
