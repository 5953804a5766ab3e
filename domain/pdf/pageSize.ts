/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 36 } as const;
