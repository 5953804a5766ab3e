export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet with `message`. */
  shareText(message: string): Promise<void>;
  /** Prints `html` to a PDF named `fileName` and opens the system share sheet with it. */
  sharePdf(html: string, fileName: string): Promise<void>;
}
