import { describe, expect, it } from 'vitest';

import { parseConfig } from '@/server/config';

const DATABASE_URL = 'postgres://pindown@localhost/pindown';

describe('parseConfig', () => {
  it('needs only DATABASE_URL', () => {
    expect(parseConfig({ DATABASE_URL })).toEqual({
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: [],
      writeRateLimit: 60,
      readRateLimit: 1200,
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
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/pindown'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['WRITE_RATE_LIMIT', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});
