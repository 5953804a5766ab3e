import type { Sharing } from '@/services/sharing/sharing';

/** Records what the app hands to the clipboard and the share sheet. */
export class FakeSharing implements Sharing {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedPdfs: { html: string; fileName: string }[] = [];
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

  async sharePdf(html: string, fileName: string): Promise<void> {
    this.assertWorking();
    this.sharedPdfs.push({ html, fileName });
  }

  private assertWorking(): void {
    if (this.isFailing) throw new Error('FakeSharing.isFailing is true');
  }
}
