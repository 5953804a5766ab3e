import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '@/tests/support/testServer';

const BROWSER_HEADERS = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

const server = setUpTestServer();

describe.each([
  ['/', 200],
  ['/unknown', 404],
  ['/plays/0000000000', 404],
  ['/p/aB3dE5gH7k%zz', 400],
])('a browser that opens %s', (path, expectedStatus) => {
  it('gets a page', async () => {
    const response = await server.sendRequest('GET', path, { headers: BROWSER_HEADERS });

    expect(response.headers.get('content-type')).toMatch('text/html');
  });

  it(`gets the status ${expectedStatus}`, async () => {
    const response = await server.sendRequest('GET', path, { headers: BROWSER_HEADERS });

    expect(response.status).toBe(expectedStatus);
  });
});

it('an API client gets JSON at an unknown path', async () => {
  const response = await server.sendRequest('GET', '/unknown');

  expect(await response.json()).toEqual({ message: 'No route matches the method and path' });
});
