import ipaddr from 'ipaddr.js';

/** What a limit on an address counts by. An IPv6 subscriber holds a whole /64 to pick from. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return new ipaddr.IPv6(address.parts.fill(0, 4)).toString();
}
