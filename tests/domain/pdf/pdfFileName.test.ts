import { describe, expect, it } from 'vitest';

import { getPdfFileName } from '@/domain/pdf/pdfFileName';

describe('getPdfFileName', () => {
  it.each([
    ['Horns pin-down', 'Horns pin-down.pdf'],
    ['1/2 court press #3 [100%]?', '1 2 court press 3 100.pdf'],
    ['Zoë’s play', 'Zoës play.pdf'],
    ['挡拆 ピック', '挡拆 ピック.pdf'],
    ['../../notes', 'notes.pdf'],
    ['🏀🔥', 'Pindown.pdf'],
    ['𠮷'.repeat(100), `${'𠮷'.repeat(60)}.pdf`],
  ])('converts %s to %s', (title, expectedFileName) => {
    expect(getPdfFileName(title)).toBe(expectedFileName);
  });
});
