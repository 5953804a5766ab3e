import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { FILE_TYPES } from '@/domain/export/exportRequest';
import { getPaper } from '@/domain/pdf/paper';
import { nativeSharing } from '@/services/sharing/nativeSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  // jest-expo provides an in-memory file system. The file holds the HTML in place of a PDF.
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

describe('shareText', () => {
  it('uses the share sheet that accepts text on both platforms', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await nativeSharing.shareText('https://pindown.example/p/aB3dE5gH7k');

    expect(share).toHaveBeenCalledWith({ message: 'https://pindown.example/p/aB3dE5gH7k' });
  });
});

describe('printPdf', () => {
  it('prints at the size of the paper', async () => {
    await nativeSharing.printPdf('<p>Horns</p>', getPaper('US'));

    expect(jest.mocked(printToFileAsync).mock.lastCall).toMatchObject([
      { width: 612, height: 792 },
    ]);
  });
});

describe('shareFile', () => {
  async function sharePdf(html: string, name: string) {
    const content = await nativeSharing.printPdf(html, getPaper('GB'));
    await nativeSharing.shareFile({ name, type: FILE_TYPES.playbook, content });
  }

  it('shares a printed file under the given name', async () => {
    await sharePdf('<p>Horns</p>', 'Horns.pdf');

    expect(getSharedFile()).toMatchObject({ name: 'Horns.pdf', exists: true });
  });

  it('replaces an earlier export of the same name', async () => {
    await sharePdf('<p>First</p>', 'Flex.pdf');

    await sharePdf('<p>Second</p>', 'Flex.pdf');

    expect(await getSharedFile().text()).toBe('<p>Second</p>');
  });

  it.each([
    ['bytes', { bytes: new TextEncoder().encode('GIF89a') }],
    ['base64', { base64: btoa('GIF89a') }],
  ])('writes %s to the shared file', async (_encoding, content) => {
    await nativeSharing.shareFile({ name: 'Horns.gif', type: FILE_TYPES.gif, content });

    expect(await getSharedFile().text()).toBe('GIF89a');
  });
});
