import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { ServerSettings } from '../settings';

const NEARBY_RANGES = ['loopback', 'linkLocal', 'private', 'uniqueLocal'];

/** One hop only: the proxy's caller may be on the private network too, and may write anything. */
function isNearestProxy(ip: string, hop: number): boolean {
  if (hop > 0 || !ipaddr.isValid(ip)) return false;
  return NEARBY_RANGES.includes(ipaddr.process(ip).range());
}

export function proxyTrust({
  trustedProxies,
}: ServerSettings): FastifyServerOptions['trustProxy'] {
  if (trustedProxies === 'nearest') return isNearestProxy;
  return trustedProxies.length > 0 && trustedProxies;
}

/** The address that limits count by. An IPv6 customer often holds a whole /56, so that is one. */
export function addressOf({ ip = 'unknown' }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${address.toByteArray().slice(0, 7).join('.')}/56`;
}
