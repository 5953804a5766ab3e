import { getPdfFileName } from '@/domain/pdf/pdfFileName';
import { buildPdfHtml, isPdfHtmlTooLarge } from '@/domain/pdf/pdfHtml';
import type { Play } from '@/domain/schemas/play';
import type { AppThunk } from '@/store/store';

export type PdfFailure = 'tooLarge' | 'printFailed';

/** Opens the share sheet with a PDF of `plays`, and resolves when the sheet has closed. */
export function sharePdf(
  plays: readonly Play[],
  title: string,
): AppThunk<Promise<'shared' | PdfFailure>> {
  return async (_dispatch, _getState, { sharing }) => {
    try {
      const html = buildPdfHtml(plays, title);
      if (isPdfHtmlTooLarge(html)) return 'tooLarge';
      await sharing.sharePdf(html, getPdfFileName(title));
      return 'shared';
    } catch (error) {
      console.warn(`Failed to share a PDF of ${plays.length} plays`, error);
      return 'printFailed';
    }
  };
}
