import { advanceTime } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildPlay, buildScene } from '@/tests/support/builders';

const play = buildPlay({ name: 'Horns', scenes: [buildScene({ note: '5 screens for 1.' })] });

async function exportPdf() {
  await pressPlayOption('Export PDF');
  await advanceTime(100);
}

describe('Export PDF on the Board', () => {
  it('shares a PDF of the open play', async () => {
    const { services } = await openBoard({ plays: [play], isPro: true });

    await exportPdf();

    expect(services.sharing.sharedPdfs).toEqual([
      { fileName: 'Horns.pdf', html: expect.stringContaining('5 screens for 1.') },
    ]);
  });

  it('says so when printing fails', async () => {
    const { services } = await openBoard({ plays: [play], isPro: true });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    services.sharing.isFailing = true;

    await exportPdf();

    expect(services.notifications.notices).toMatchObject([{ title: "Can't export the PDF" }]);
  });
});
