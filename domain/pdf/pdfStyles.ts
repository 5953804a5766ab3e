import { colours } from '@/constants/theme';

import { PDF_PAGE } from './pageSize';

/**
 * iOS prints with WebKit, which breaks pages reliably only between blocks. Each row of scenes is
 * therefore a block of its own, and not a row of one CSS grid.
 */
export const PDF_STYLES = `
@page { size: ${PDF_PAGE.width}pt ${PDF_PAGE.height}pt; margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colours.foreground};
  font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
section + section { break-before: page; }

header {
  display: flex; align-items: flex-end; gap: 12pt;
  margin-bottom: 14pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colours.brand};
}
hgroup { flex: 1; }
h1, h2 { font-size: 20pt; line-height: 1.15; letter-spacing: -0.2pt; }
h1 { font-size: 30pt; }
.details { color: ${colours['foreground-secondary']}; }
header .details { margin-top: 3pt; }
.play-number { color: ${colours.accent}; font-weight: 700; white-space: nowrap; }
header .play-number { font-size: 30pt; line-height: 1; }

.row { break-inside: avoid; }
.entry { display: flex; gap: 10pt; padding: 6pt 0; border-bottom: 0.5pt solid ${colours.divider}; }
.entry .play-number { width: 20pt; text-align: right; }
.entry b { flex: 1; }
.entry .details { max-width: 50%; text-align: right; }

.scenes { display: flex; justify-content: space-between; padding-bottom: 12pt; }
figure { width: 100%; }
figure svg { display: block; width: 100%; }
figcaption { padding-top: 6pt; white-space: pre-line; }
figcaption b {
  color: ${colours.brand}; font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase;
}
.single figcaption { padding-top: 12pt; font-size: 13pt; }
.grid figure { width: 48%; font-size: 9.5pt; line-height: 1.3; }
.list figure { display: flex; align-items: flex-start; gap: 14pt; }
.list svg { flex: none; width: 62%; }
.list figcaption { flex: 1; padding-top: 0; font-size: 11pt; }

footer {
  display: flex; align-items: center; gap: 4pt; padding-top: 4pt;
  border-top: 0.5pt solid ${colours['input-outline']};
  color: ${colours['foreground-secondary']}; font-size: 8.5pt;
}
footer svg { width: 22pt; height: 18pt; }
footer span { margin-right: 10pt; }
footer p { flex: 1; text-align: right; }
`;
