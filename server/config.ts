import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { describeSchemaError } from '@/domain/schemas/common';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'Expected an IP address, a CIDR range, "loopback" or "uniquelocal"',
);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('Required, as postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  WRITE_RATE_LIMIT: z.coerce.number().int().positive().default(60),
  READ_RATE_LIMIT: z.coerce.number().int().positive().default(1200),
  DAILY_BYTE_LIMIT: z.coerce.number().int().positive().default(200_000_000),
  LOG_LEVEL: z.enum(['info', 'error', 'silent']).default('info'),
});

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  /** The peers whose `X-Forwarded-For` header identifies the client. */
  trustedProxies: string[];
  /** Writes and backup reads, per address per minute. */
  writeRateLimit: number;
  /** All other reads, per address per minute. */
  readRateLimit: number;
  /** Compressed bytes stored, per address per UTC day. */
  dailyByteLimit: number;
  logLevel: string;
}

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!parsed.success) throw new Error(describeSchemaError(parsed.error));
  return {
    databaseUrl: parsed.data.DATABASE_URL,
    host: parsed.data.HOST,
    port: parsed.data.PORT,
    // Only a proxy on the same machine can pass other machines' requests to a loopback address.
    trustedProxies: isLoopbackHost(parsed.data.HOST)
      ? [...new Set(['loopback', ...parsed.data.TRUST_PROXY])]
      : parsed.data.TRUST_PROXY,
    writeRateLimit: parsed.data.WRITE_RATE_LIMIT,
    readRateLimit: parsed.data.READ_RATE_LIMIT,
    dailyByteLimit: parsed.data.DAILY_BYTE_LIMIT,
    logLevel: parsed.data.LOG_LEVEL,
  };
}

function isLoopbackHost(host: string): boolean {
  return (
    host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  );
}
