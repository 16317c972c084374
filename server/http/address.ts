import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The address that limits count by. An IPv6 customer often holds a whole /56, so that is one. */
export function addressOf({ ip = 'unknown' }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${address.toByteArray().slice(0, 7).join('.')}/56`;
}
