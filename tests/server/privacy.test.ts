import { beforeEach, describe, expect, it } from 'vitest';

import { buildEditSecret, buildSnapshot } from '@/tests/support/apiBuilders';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

describe('the request log', () => {
  beforeEach(() => {
    server.logLines.length = 0;
  });

  it.each([
    ['POST', '/plays', '/plays', 201],
    ['PUT', '/plays/aB3dE5gH7k', '/plays/:publicId', 404],
    ['PUT', '/backup', '/backup', 401],
    ['PUT', '/unknown/aB3dE5gH7k', null, 404],
  ])('holds only the method, route and status of %s %s', async (method, path, route, status) => {
    await server.sendRequest(method, path, { token: buildEditSecret(), body: buildSnapshot() });

    await expect
      .poll(() => server.logLines.map((line) => JSON.parse(line)))
      .toEqual([{ level: 30, time: expect.any(Number), method, route, status }]);
  });

  it('omits a malformed URL', async () => {
    const response = await server.sendRequest('GET', '/plays/aB3dE5gH7k%zz');

    expect(response.status).toBe(400);
    expect(server.logLines.join()).not.toContain('aB3dE5gH7k');
  });
});

describe.each(['/health', '/plays/0000000000', '/p/0000000000', '/unknown', '/p/%zz'])(
  'GET %s',
  (path) => {
    it('sends the security headers', async () => {
      const response = await server.sendRequest('GET', path);

      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'x-robots-tag': 'noindex',
      });
    });
  },
);
