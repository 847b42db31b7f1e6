import ipaddr from 'ipaddr.js';

const IPV6_SUBSCRIBER_PREFIX_LENGTH = 64;

/** Returns the IPv4 address, or the /64 of an IPv6 address, because one subscriber can use all of that range. */
export function getClientNetwork(ip: string): string {
  // A trusted proxy can forward text that is no address.
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_SUBSCRIBER_PREFIX_LENGTH}`).toString();
}
