import { describe, expect, it } from 'vitest';

import { parseConfig } from '@/server/config';

const DATABASE_URL = 'postgres://pindown@localhost/pindown';

describe('parseConfig', () => {
  it('needs only DATABASE_URL', () => {
    expect(parseConfig({ DATABASE_URL })).toEqual({
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: ['loopback'],
      writeRateLimit: 60,
      readRateLimit: 1200,
      dailyByteLimit: 200_000_000,
      logLevel: 'info',
    });
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
  });

  it('reads TRUST_PROXY as a comma-separated list', () => {
    const config = parseConfig({ DATABASE_URL, TRUST_PROXY: ' loopback , 10.0.0.0/8' });

    expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
  });

  it.each([
    ['localhost', ['loopback']],
    ['127.0.0.2', ['loopback']],
    ['::1', ['loopback']],
    ['0.0.0.0', []],
    ['::', []],
    ['api.example', []],
  ])('trusts a loopback proxy only if HOST is loopback: %s', (HOST, expectedProxies) => {
    expect(parseConfig({ DATABASE_URL, HOST }).trustedProxies).toEqual(expectedProxies);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/pindown'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['WRITE_RATE_LIMIT', '0'],
    ['DAILY_BYTE_LIMIT', '200MB'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});
