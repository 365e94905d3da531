import { getClientHash } from '../clientHash';

const PROXY_ADDRESS = '192.0.2.1';

function hashAddress(socketAddress: string, key = 'key-1') {
  return getClientHash(
    { socketAddress, forwardedFor: undefined },
    { CLIENT_HASH_KEY: key, TRUSTED_PROXY_COUNT: 0 },
  );
}

it.each([
  ['203.0.113.7', '::ffff:203.0.113.7'],
  ['2001:db8:0:100::1', '2001:DB8:0:1ff:abcd::2'],
  ['fe80::1%eth0', 'fe80::2'],
])('treats %s and %s as one client', (firstAddress, secondAddress) => {
  expect(hashAddress(firstAddress)).toBe(hashAddress(secondAddress));
});

it.each([
  ['203.0.113.7', '203.0.113.8'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.8'],
  ['2001:db8:0:100::1', '2001:db8:0:200::1'],
])('treats %s and %s as two clients', (firstAddress, secondAddress) => {
  expect(hashAddress(firstAddress)).not.toBe(hashAddress(secondAddress));
});

it('depends on the key', () => {
  expect(hashAddress('203.0.113.7', 'key-1')).not.toBe(hashAddress('203.0.113.7', 'key-2'));
});

it.each([
  [0, '203.0.113.7', PROXY_ADDRESS],
  [1, '203.0.113.7', '203.0.113.7'],
  [1, '198.51.100.9, 203.0.113.7', '203.0.113.7'],
  [2, '198.51.100.9, 203.0.113.7,192.0.2.2', '203.0.113.7'],
  [1, '203.0.113.7:4711', '203.0.113.7'],
  [1, '[2001:db8::7]:4711', '2001:db8::7'],
  [2, '203.0.113.7', PROXY_ADDRESS],
  [1, 'unknown', PROXY_ADDRESS],
  [1, undefined, PROXY_ADDRESS],
])('with %i trusted proxies, reads X-Forwarded-For %j as %s', (proxyCount, forwardedFor, expectedAddress) => {
  const clientHash = getClientHash(
    { socketAddress: PROXY_ADDRESS, forwardedFor },
    { CLIENT_HASH_KEY: 'key-1', TRUSTED_PROXY_COUNT: proxyCount },
  );

  expect(clientHash).toBe(hashAddress(expectedAddress));
});
