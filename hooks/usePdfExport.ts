import { useState } from 'react';

import { getPdfFileName } from '@/domain/pdf/pdfFileName';
import { buildPdfHtml } from '@/domain/pdf/pdfHtml';
import type { Play } from '@/domain/schemas/play';

import { useProGate } from './useProGate';
import { useServices } from './useServices';

interface PdfExport {
  /** Opens the share sheet with a PDF of `plays`, or the Paywall first. Reports its own failure. */
  exportPdf: (plays: readonly Play[], title: string) => void;
  isExporting: boolean;
}

export function usePdfExport(): PdfExport {
  const { sharing, notifications } = useServices();
  const runGatedAction = useProGate();
  const [isExporting, setIsExporting] = useState(false);

  async function sharePdf(plays: readonly Play[], title: string): Promise<void> {
    setIsExporting(true);
    // Building the HTML blocks the JavaScript thread, so the progress indicator must render first.
    await new Promise(requestAnimationFrame);
    try {
      await sharing.sharePdf(buildPdfHtml(plays, title), getPdfFileName(title));
    } catch (error) {
      console.warn(`Failed to export ${plays.length} plays as a PDF`, error);
      notifications.showNotice({
        kind: 'error',
        title: "Can't export the PDF",
        message: 'Check that this phone has free storage, then try again.',
      });
    }
    setIsExporting(false);
  }

  function exportPdf(plays: readonly Play[], title: string): void {
    runGatedAction({ type: 'exportPdf' }, () => void sharePdf(plays, title));
  }

  return { exportPdf, isExporting };
}
