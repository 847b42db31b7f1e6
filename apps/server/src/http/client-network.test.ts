import { expect, test } from 'vitest';
import { getClientNetwork } from './client-network.ts';

test.each([
  ['an IPv4 address', '192.0.2.1', '192.0.2.1'],
  ['an IPv4-mapped address', '::ffff:192.0.2.1', '192.0.2.1'],
  ['an IPv6 address', '2001:db8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1::'],
  ['a compressed IPv6 address', '2001:DB8::1', '2001:db8::'],
  ['text that is no address', 'unknown', 'unknown'],
])('returns the network of %s', (_description, ip, expectedNetwork) => {
  expect(getClientNetwork(ip)).toBe(expectedNetwork);
});
