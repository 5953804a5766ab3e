import type { Sharing } from '@/services/sharing/sharing';
import { setStringAsync } from 'expo-clipboard';

import { browserNotifications } from './browserNotifications';

/** Shows shared text as a notice, and opens a PDF's HTML in a new tab. */
export const browserSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    browserNotifications.showNotice({ kind: 'info', title: 'Share sheet', message });
  },
  async sharePdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
