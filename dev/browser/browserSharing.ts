import type { FileContent, Sharing } from '@/services/sharing/sharing';
import { setStringAsync } from 'expo-clipboard';

import { browserNotifications } from './browserNotifications';

function getContentUrl(content: FileContent): string {
  if ('uri' in content) return content.uri;
  if ('bytes' in content) return URL.createObjectURL(new Blob([content.bytes]));
  return `data:application/octet-stream;base64,${content.base64}`;
}

/** Shows shared text as a notice, and downloads a shared file. A PDF stays HTML. */
export const browserSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    browserNotifications.showNotice({ kind: 'info', title: 'Share sheet', message });
  },
  async shareFile({ name, type, content }) {
    const link = document.createElement('a');
    link.href = getContentUrl(content);
    link.download = type.extension === 'pdf' ? `${name}.html` : name;
    link.click();
  },
  async printPdf(html) {
    return { uri: URL.createObjectURL(new Blob([html])) };
  },
};
