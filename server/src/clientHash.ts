import ipaddr from 'ipaddr.js';
import { createHmac } from 'node:crypto';
import type { Config } from './config';

// Providers commonly delegate a /56 to one subscriber, who can use any address in it.
const IPV6_PREFIX_LENGTH = 56;

interface RequestOrigin {
  socketAddress: string;
  /** The value of the X-Forwarded-For header. */
  forwardedFor: string | undefined;
}

/** Some proxies write `203.0.113.7:4711` or `[2001:db8::7]:4711`. */
function removePort(entry: string): string {
  return entry.replace(/^\[(.+)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');
}

/** Each trusted proxy appends one entry. The entries to the left of those are client-controlled. */
function getClientAddress({ socketAddress, forwardedFor }: RequestOrigin, trustedProxyCount: number): string {
  if (trustedProxyCount === 0) return socketAddress;
  const forwardedAddress = removePort(forwardedFor?.split(',').at(-trustedProxyCount)?.trim() ?? '');
  return ipaddr.isValid(forwardedAddress) ? forwardedAddress : socketAddress;
}

/** Returns the keyed hash of the client's IPv4 address or IPv6 prefix. */
export function getClientHash(
  origin: RequestOrigin,
  config: Pick<Config, 'CLIENT_HASH_KEY' | 'TRUSTED_PROXY_COUNT'>,
): string {
  // `process` converts an IPv4-mapped IPv6 address to IPv4, whose 4 bytes are all kept.
  const addressBytes = ipaddr.process(getClientAddress(origin, config.TRUSTED_PROXY_COUNT)).toByteArray();
  const prefixBytes = Uint8Array.from(addressBytes.slice(0, IPV6_PREFIX_LENGTH / 8));
  return createHmac('sha256', config.CLIENT_HASH_KEY).update(prefixBytes).digest('base64url');
}
