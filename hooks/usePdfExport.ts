import { useState } from 'react';

import type { Play } from '@/domain/schemas/play';
import type { Notice } from '@/services/notifications/notifications';
import { sharePdf, type PdfFailure } from '@/store/sharing/sharePdf';

import { useAppDispatch } from './storeHooks';
import { useProGate } from './useProGate';
import { useServices } from './useServices';

interface PdfExport {
  /** Opens the share sheet with a PDF of `plays`, or the Paywall first. Reports its own failure. */
  exportPdf: (plays: readonly Play[], title: string) => void;
  isExporting: boolean;
}

const FAILURE_NOTICES: Record<PdfFailure, Notice> = {
  tooLarge: {
    kind: 'error',
    title: 'Too many plays for one PDF',
    message: 'A PDF holds about 2,400 scenes. Filter the list and export it in parts.',
  },
  printFailed: {
    kind: 'error',
    title: "Can't export the PDF",
    message: 'Check that this phone has free storage, then try again.',
  },
};

export function usePdfExport(): PdfExport {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const runGatedAction = useProGate();
  const [isExporting, setIsExporting] = useState(false);

  async function runExport(plays: readonly Play[], title: string): Promise<void> {
    setIsExporting(true);
    // Building the HTML blocks the JavaScript thread, so the progress indicator must render first.
    await new Promise(requestAnimationFrame);
    const outcome = await dispatch(sharePdf(plays, title));
    setIsExporting(false);
    if (outcome !== 'shared') notifications.showNotice(FAILURE_NOTICES[outcome]);
  }

  function exportPdf(plays: readonly Play[], title: string): void {
    runGatedAction({ type: 'exportPdf' }, () => void runExport(plays, title));
  }

  return { exportPdf, isExporting };
}
