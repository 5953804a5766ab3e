import { encode } from 'uqr';

interface QrCodePath {
  /** The width and height of the code, in modules. */
  moduleCount: number;
  /** SVG path data of the dark modules, one unit each. It has no quiet zone. */
  pathData: string;
}

export function buildQrCodePath(text: string): QrCodePath {
  const { data: rows, size } = encode(text, { ecc: 'M', border: 0 });
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, pathData: squares.join('') };
}
