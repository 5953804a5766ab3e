import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Paper } from '@/domain/pdf/paper';

import type { Sharing } from './sharing';

export function getPrintOptions(html: string, { width, height, margin }: Paper): FilePrintOptions {
  // Only iOS reads `margins`. Android reads the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without `textZoom`, Android scales the text by the system font size.
  return { html, width, height, margins, textZoom: 100 };
}

export const nativeSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(message) {
    // expo-sharing accepts only file URLs on Android.
    await Share.share({ message });
  },

  async shareFile({ name, type, content }) {
    // The recipient sees the file's name.
    const file = new File(Paths.cache, name);
    if ('uri' in content) await new File(content.uri).move(file, { overwrite: true });
    else if ('bytes' in content) file.write(content.bytes);
    else file.write(content.base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: type.mimeType, UTI: type.uti });
  },

  async printPdf(html, paper) {
    const { uri } = await printToFileAsync(getPrintOptions(html, paper));
    return { uri };
  },
};
