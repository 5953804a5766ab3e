import { encode } from 'uqr';
import { describe, expect, it } from 'vitest';

import { buildQrCodePath } from '@/domain/sharing/qrCode';

describe('buildQrCodePath', () => {
  it('draws a square on each dark module and on no other', () => {
    const url = 'https://pindown.example/p/aB3dE5gH7k';

    const { moduleCount, pathData } = buildQrCodePath(url);

    const indices = [...Array(moduleCount).keys()];
    const drawnRows = indices.map((y) => indices.map((x) => pathData.includes(`M${x} ${y}h`)));
    expect(drawnRows).toEqual(encode(url, { ecc: 'M', border: 0 }).data);
  });
});
