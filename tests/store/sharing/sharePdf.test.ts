import { describe, expect, it } from 'vitest';

import { sharePdf } from '@/store/sharing/sharePdf';
import { buildPlay, buildScene } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/createTestStore';

describe('sharePdf', () => {
  it('refuses a document that is too large for Android to print', async () => {
    const { store } = await createTestStore();
    // One oversized note is much faster to render than thousands of scenes.
    const play = buildPlay({ scenes: [buildScene({ note: 'x'.repeat(16_000_000) })] });

    const outcome = await store.dispatch(sharePdf([play], 'Playbook'));

    expect(outcome).toBe('tooLarge');
  });
});
