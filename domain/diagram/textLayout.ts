/** Estimates a character's width as a fraction of the font size. */
function estimateCharacterWidth(character: string): number {
  if (character >= '\u2e80') return 1.1;
  if (" ·.,'iljI".includes(character)) return 0.26;
  if ('mwMW…'.includes(character)) return 0.82;
  return character === character.toLowerCase() && character < '\u0370' ? 0.54 : 0.64;
}

/** Estimates the width of one line in ems. The domain cannot measure text. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (total, character) => total + estimateCharacterWidth(character),
    0,
  );
}

function wrapParagraph(paragraph: string, maxWidth: number): string[] {
  const pieces = paragraph
    .split(/( )/)
    .flatMap((word) => (estimateTextWidth(word) > maxWidth ? Array.from(word) : word));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    const pieceWidth = estimateTextWidth(piece);
    if (piece !== ' ' && lineWidth + pieceWidth > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += pieceWidth;
  }
  return [...lines, line];
}

/**
 * Breaks `text` into non-empty lines of at most `maxWidth` ems, between words where it can. Text
 * past `maxLineCount` is replaced by an ellipsis.
 */
export function wrapText(text: string, maxWidth: number, maxLineCount = Infinity): string[] {
  const lines = text
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidth))
    .map((line) => line.trim())
    .filter((line) => line !== '');
  if (lines.length <= maxLineCount) return lines;
  return [...lines.slice(0, maxLineCount - 1), `${lines[maxLineCount - 1]}…`];
}

/** Removes blank lines, and joins the lines of a `text` that would exceed `maxLineCount`. */
export function compactText(text: string, maxWidth: number, maxLineCount: number): string {
  const separator = wrapText(text, maxWidth).length > maxLineCount ? ' · ' : '\n';
  return text.trim().replace(/\s*\n\s*/g, separator);
}
