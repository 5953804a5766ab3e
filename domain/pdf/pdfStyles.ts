import { colours } from '@/constants/theme';

import type { Paper } from './paper';

/** In points. Keeps a rounding error from pushing a page's last line onto a sheet of its own. */
const PAGE_HEIGHT_TOLERANCE = 4;

/**
 * A page has a fixed shape, and a court shrinks to make room for its text, so no text can move a
 * scene to another sheet. The shape is a ratio, because WebKit scales a document as it prints it.
 * Without `contain`, Chromium lets the rows grow when it prints.
 */
export function buildPdfStyles({ width, height, margin }: Paper): string {
  return `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colours.foreground};
  font: 10pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
.symbols { display: block; width: 0; height: 0; }
section + section { break-before: page; }
.page {
  display: grid; grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr); contain: strict;
  aspect-ratio: ${width - 2 * margin} / ${height - 2 * margin - PAGE_HEIGHT_TOLERANCE};
}

header {
  display: flex; align-items: flex-end; gap: 12pt;
  margin-bottom: 12pt; padding-bottom: 7pt; border-bottom: 1.5pt solid ${colours.foreground};
}
hgroup { flex: 1; }
h1, h2 { font-size: 20pt; line-height: 1.15; letter-spacing: -0.2pt; }
.details { color: ${colours['foreground-secondary']}; }
header .details { margin-top: 3pt; }
.play-number { color: ${colours.accent}; font-weight: 700; white-space: nowrap; }
header .play-number { font-size: 30pt; line-height: 1; }

.contents h1 { font-size: 30pt; }
.row { break-inside: avoid; }
.entry { display: flex; gap: 10pt; padding: 6pt 0; border-bottom: 0.5pt solid ${colours.divider}; }
.entry .play-number { width: 20pt; text-align: right; }
.entry b { flex: 1; }
.entry .details { max-width: 50%; text-align: right; }

.figures {
  display: grid; gap: 10pt 16pt; padding-bottom: 8pt;
  grid-template: repeat(var(--rows), minmax(0, 1fr)) / repeat(var(--columns), minmax(0, 1fr));
}
figure { display: flex; flex-direction: column; }
figure svg { width: 100%; min-height: 0; }
figcaption p { white-space: pre-line; }
figcaption b {
  color: ${colours.brand}; font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase;
}
.single figcaption { padding-top: 10pt; font-size: 13pt; }
.grid figcaption { padding-top: 2pt; font-size: 9.5pt; }
.list figure { flex-direction: row; align-items: flex-start; gap: 12pt; }
.list svg { flex: none; width: 60%; max-height: 100%; }
.list figcaption { flex: 1; font-size: 9.5pt; line-height: 1.25; }
.calls h3 { font-size: 10.5pt; line-height: 1.15; }
.calls figcaption { padding-top: 3pt; color: ${colours['foreground-secondary']}; font-size: 8pt; line-height: 1.25; }

footer {
  display: flex; align-items: center; gap: 3pt; padding-top: 3pt; white-space: nowrap;
  border-top: 0.5pt solid ${colours['input-outline']};
  color: ${colours['foreground-secondary']}; font-size: 8pt;
}
footer svg { width: 20pt; height: 14pt; }
footer span { margin-right: 8pt; }
footer p { flex: 1; text-align: right; }
`;
}
