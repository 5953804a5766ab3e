import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { PDF_PAGE } from '@/domain/pdf/pageSize';

import type { Sharing } from './sharing';

export const nativeSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(message) {
    // expo-sharing accepts only file URLs on Android.
    await Share.share({ message });
  },

  async sharePdf(html, fileName) {
    const { width, height, margin } = PDF_PAGE;
    // Only iOS reads `margins`. Android reads the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android scales the text by the system font size and overflows the pages.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });

    // expo-print names the file with a UUID, and the recipient sees the file name.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
