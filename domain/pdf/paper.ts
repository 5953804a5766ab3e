/** In points. */
export interface Paper {
  name: string;
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { name: 'A4', width: 595, height: 842, margin: 36 };
const LETTER: Paper = { name: 'Letter', width: 612, height: 792, margin: 36 };

/** The regions that print on US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** `regionCode` is an ISO 3166-1 alpha-2 code, or null if the device has none. */
export function getPaper(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}
