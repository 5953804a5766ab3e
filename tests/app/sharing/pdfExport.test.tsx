import { advanceTime, pressButton, pressControl } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildPlay, buildScene } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';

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

describe('Export PDF in the Playbook', () => {
  it('holds only the plays of the filtered list', async () => {
    const plays = [play, buildPlay({ name: 'Low post', format: 'THREE' })];
    const { services } = await renderApp({ plays, isPro: true });
    await pressControl('radio', '3x3');

    await pressButton('Playbook options');
    await pressButton('Export PDF');
    await advanceTime(100);

    const [{ html }] = services.sharing.sharedPdfs;
    expect(html.match(/Horns|Low post/g)).toEqual(['Low post']);
  });
});
