import ipaddr from 'ipaddr.js';

/** What counts as one caller: an IPv4 address, or the /64 block within which an IPv6 subscriber picks addresses freely. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const ip = ipaddr.process(address);
  return ip instanceof ipaddr.IPv6 ? ip.toNormalizedString().split(':', 4).join(':') : ip.toString();
}
