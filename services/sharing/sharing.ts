import type { FileType } from '@/domain/export/exportRequest';
import type { Paper } from '@/domain/pdf/paper';

export type FileContent = { bytes: Uint8Array<ArrayBuffer> } | { base64: string } | { uri: string };

export interface SharedFile {
  name: string;
  type: FileType;
  /** A `uri` is that of a temporary file, which is moved. */
  content: FileContent;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet with `message`. */
  shareText(message: string): Promise<void>;
  /** Opens the system share sheet with `file`, and resolves when the sheet has closed. */
  shareFile(file: SharedFile): Promise<void>;
  printPdf(html: string, paper: Paper): Promise<FileContent>;
}
