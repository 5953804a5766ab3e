import { describe, expect, it } from 'vitest';

import { getFileName } from '@/domain/export/exportRequest';
import { buildPlay } from '@/tests/support/builders';

describe('getFileName', () => {
  it.each([
    ['Horns pin-down', 'Horns pin-down.pdf'],
    ['1/2 court press #3 [100%]?', '1 2 court press 3 100.pdf'],
    ['Zoë’s play', 'Zoës play.pdf'],
    ['挡拆 ピック', '挡拆 ピック.pdf'],
    ['../../notes', 'notes.pdf'],
    ['🏀🔥', 'Pindown.pdf'],
    ['𠮷'.repeat(100), `${'𠮷'.repeat(60)}.pdf`],
  ])('converts %s to %s', (title, expectedFileName) => {
    expect(getFileName({ plays: [buildPlay(), buildPlay()], title }, 'playbook')).toBe(
      expectedFileName,
    );
  });
});
