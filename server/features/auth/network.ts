import ipaddr from 'ipaddr.js';

/** Some proxies add the caller's port, which is new for each connection: `203.0.113.7:50412` or `[2001:db8::7]:50412`. */
const withoutPort = (address: string): string => address.replace(/^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/, '$1$2');

/**
 * What counts as one caller: an IPv4 address, or the /64 block within which an IPv6 subscriber picks addresses freely.
 * All that is not an address counts as one.
 */
export function networkOf(forwarded: string): string {
  const address = withoutPort(forwarded);
  if (!ipaddr.isValid(address)) return 'unknown';
  const ip = ipaddr.process(address);
  return ip instanceof ipaddr.IPv6 ? ip.toNormalizedString().split(':', 4).join(':') : ip.toString();
}
