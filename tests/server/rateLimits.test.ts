import { describe, expect, it } from 'vitest';

import { startTestServer, type TestServer } from '@/tests/support/testServer';

const MISSING_PLAY_PATH = '/plays/0000000000';

function sendForwardedRead(server: TestServer, forwardedFor: string) {
  return server.sendRequest('GET', MISSING_PLAY_PATH, {
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

describe('rate limits', () => {
  it('answers 429 with Retry-After past the read limit', async () => {
    const server = await startTestServer({ READ_RATE_LIMIT: '1' });
    await server.sendRequest('GET', MISSING_PLAY_PATH);

    const response = await server.sendRequest('GET', MISSING_PLAY_PATH);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('names the limit in the refusal', async () => {
    const server = await startTestServer({ WRITE_RATE_LIMIT: '2' });
    await server.sendRequest('POST', '/plays');
    await server.sendRequest('POST', '/plays');

    const response = await server.sendRequest('POST', '/plays');

    expect((await response.json()).message).toMatch('2 requests a minute');
  });

  it('counts writes and backup reads together', async () => {
    const server = await startTestServer({ WRITE_RATE_LIMIT: '1' });
    await server.sendRequest('POST', '/plays');

    const response = await server.sendRequest('GET', '/backup');

    expect(response.status).toBe(429);
  });

  it('still serves link reads past the write limit', async () => {
    const server = await startTestServer({ WRITE_RATE_LIMIT: '1', READ_RATE_LIMIT: '1' });
    await server.sendRequest('POST', '/plays');

    const response = await server.sendRequest('GET', MISSING_PLAY_PATH);

    expect(response.status).toBe(404);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const server = await startTestServer({ READ_RATE_LIMIT: '1' });
    await sendForwardedRead(server, '203.0.113.1');

    const response = await sendForwardedRead(server, '203.0.113.2');

    expect(response.status).toBe(404);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const server = await startTestServer({ READ_RATE_LIMIT: '1' });
    await sendForwardedRead(server, '203.0.113.1');

    const response = await sendForwardedRead(server, '198.51.100.7, 203.0.113.1');

    expect(response.status).toBe(429);
  });

  it.each([
    ['one IPv6 /64', '2001:db8:1:2::1', '2001:0db8:0001:0002:ffff::9', 429],
    ['two IPv6 /64s', '2001:db8:1:2::1', '2001:db8:1:3::1', 404],
    ['two notations of one IPv4 address', '203.0.113.1', '::ffff:203.0.113.1', 429],
    ['two IPv4-mapped addresses', '::ffff:203.0.113.1', '::ffff:203.0.113.2', 404],
  ])(
    'counts clients in %s correctly',
    async (_title, firstAddress, secondAddress, expectedStatus) => {
      const server = await startTestServer({ READ_RATE_LIMIT: '1' });
      await sendForwardedRead(server, firstAddress);

      const response = await sendForwardedRead(server, secondAddress);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('counts requests for unknown addresses', async () => {
    const server = await startTestServer({ READ_RATE_LIMIT: '1' });
    await server.sendRequest('GET', '/unknown');

    const response = await server.sendRequest('GET', '/unknown');

    expect(response.status).toBe(429);
  });

  it('ignores X-Forwarded-For when HOST is not loopback', async () => {
    const server = await startTestServer({ READ_RATE_LIMIT: '1', HOST: '0.0.0.0' });
    await sendForwardedRead(server, '203.0.113.1');

    const response = await sendForwardedRead(server, '203.0.113.2');

    expect(response.status).toBe(429);
  });
});
