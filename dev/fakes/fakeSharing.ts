import type { Paper } from '@/domain/pdf/paper';
import type { FileContent, SharedFile, Sharing } from '@/services/sharing/sharing';

/** Records what the app hands to the clipboard, the printer and the share sheet. */
export class FakeSharing implements Sharing {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  readonly printedDocuments: { html: string; paper: Paper }[] = [];
  /** While true, every call rejects. */
  isFailing = false;

  async copyText(text: string): Promise<void> {
    this.assertWorking();
    this.copiedTexts.push(text);
  }

  async shareText(message: string): Promise<void> {
    this.assertWorking();
    this.sharedTexts.push(message);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.assertWorking();
    this.sharedFiles.push(file);
  }

  async printPdf(html: string, paper: Paper): Promise<FileContent> {
    this.assertWorking();
    this.printedDocuments.push({ html, paper });
    return { uri: 'file:///printed.pdf' };
  }

  private assertWorking(): void {
    if (this.isFailing) throw new Error('FakeSharing.isFailing is true');
  }
}
