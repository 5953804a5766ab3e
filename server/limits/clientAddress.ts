import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;

/** Returns the key of a client's limits. An IPv6 subscriber has a whole /64, which counts as one. */
export function getClientAddress({ ip }: FastifyRequest): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':');
}
