import { describe, expect, it } from 'vitest';

import { FakeApiClient } from '@/dev/fakes/fakeApiClient';
import { buildEditSecret, buildSnapshot } from '@/tests/support/apiBuilders';

describe('FakeApiClient', () => {
  it.each(['offline', 'timeout', 'unauthorized', 'notFound'] as const)(
    'fails with %s on demand',
    async (kind) => {
      const api = new FakeApiClient();
      api.failure = { kind };

      const result = await api.createLink('play', buildSnapshot(), buildEditSecret());

      expect(result).toEqual({ ok: false, failure: { kind } });
    },
  );

  it('stores nothing while it fails', async () => {
    const api = new FakeApiClient();
    api.failure = { kind: 'offline' };

    await api.createLink('play', buildSnapshot(), buildEditSecret());

    expect(api.links.size).toBe(0);
  });

  it('stores the play but times out when the response is lost', async () => {
    const api = new FakeApiClient();
    api.isResponseLost = true;

    const result = await api.createLink('play', buildSnapshot(), buildEditSecret());

    expect(result).toEqual({ ok: false, failure: { kind: 'timeout' } });
    expect(api.links.size).toBe(1);
  });
});
