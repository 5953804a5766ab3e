import { gunzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { gzipInChunks } from '@/services/api/gzipInChunks';

describe('gzipInChunks', () => {
  it.each([0, 1, 131_072, 131_073, 1_000_000])(
    'compresses %i bytes into a stream that zlib restores',
    async (byteCount) => {
      const input = Uint8Array.from({ length: byteCount }, (_, index) => (index * index) % 251);

      const output = await gzipInChunks(input);

      expect(gunzipSync(output).equals(input)).toBe(true);
    },
  );
});
