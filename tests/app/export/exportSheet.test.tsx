import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { addOption } from '@/domain/play/optionEdits';
import { addScene } from '@/domain/play/sceneEdits';
import { drawStrokes } from '@/domain/tools/drawScenes';
import { advanceTime, pressButton, pressControl } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildPlay, buildToken } from '@/tests/support/builders';
import { selectPlays } from '@/tests/support/playbookActions';
import { renderApp } from '@/tests/support/renderApp';
import { TOP, WING } from '@/tests/support/sceneBuilders';

const staticPlay = buildPlay({ tokens: [buildToken({ label: 'Maya', x: TOP[0], y: TOP[1] })] });
const play = drawStrokes(staticPlay, 0, [['AUTO', TOP, WING]]);

async function openExportSheet(openPlay = play) {
  const app = await openBoard({ plays: [openPlay], isPro: true });
  await pressPlayOption('Send a file');
  return app;
}

async function sendFile() {
  await pressButton(/^Send (picture|GIF|PDF)$/);
  await advanceTime(500);
}

function listCapturedTexts({ capture }: FakeServices) {
  return capture.pictures.flatMap(({ lines }) => lines.map(({ text }) => text));
}

function listFileNames({ sharing }: FakeServices) {
  return sharing.sharedFiles.map(({ name }) => name);
}

describe('on the Board', () => {
  it('sends a picture without names', async () => {
    const { services } = await openExportSheet();

    await sendFile();

    expect(listFileNames(services)).toEqual(['Horns.png']);
    expect(listCapturedTexts(services).join()).not.toContain('Maya');
  });

  it('shows names once the switch is on', async () => {
    const { services } = await openExportSheet();

    await pressControl('switch', 'Show player names');
    await sendFile();

    expect(listCapturedTexts(services)).toContain('Maya');
  });

  it('starts at the scene that the Board shows', async () => {
    const { services } = await openBoard({ plays: [play], isPro: true });
    await pressButton('Add scene');

    await pressPlayOption('Send a file');
    await sendFile();

    expect(listCapturedTexts(services)).toContain('Scene 2');
  });

  it('sends a picture of the chosen scene', async () => {
    const { services } = await openExportSheet(addScene(play, 0));

    await pressButton('Scene 2');
    await sendFile();

    expect(listCapturedTexts(services)).toContain('Scene 2');
  });

  it('sends a GIF of the chosen option', async () => {
    const optionPlay = addOption(play, 0);
    const { name } = optionPlay.options[1];
    const { services } = await openExportSheet(optionPlay);

    await pressControl('radio', 'GIF');
    await pressButton(name);
    await sendFile();

    expect(listFileNames(services)).toEqual(['Horns.gif']);
    expect(listCapturedTexts(services)).toContain(`Scene 2 · ${name}`);
  });

  it('refuses a GIF in which nothing moves', async () => {
    await openExportSheet(staticPlay);

    await pressControl('radio', 'GIF');

    expect(screen.getByText('Nothing moves yet')).toBeOnTheScreen();
  });

  it('shows progress while the file is made', async () => {
    const { services } = await openExportSheet();
    jest.spyOn(services.capture, 'capturePng').mockReturnValue(new Promise(() => {}));

    await sendFile();

    expect(screen.getByRole('progressbar', { name: 'Making the picture…' })).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Cancel'],
    ['button', 'Close'],
    ['switch', 'Show player names'],
  ])('shares nothing once the %s "%s" interrupts it', async (role, name) => {
    const { services } = await openExportSheet();
    jest
      .spyOn(services.capture, 'capturePng')
      .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(''), 5000)));
    await sendFile();

    await pressControl(role, name);
    await advanceTime(5000);

    expect(listFileNames(services)).toEqual([]);
    expect(services.notifications.notices).toEqual([]);
  });

  it('says so when printing fails', async () => {
    const { services } = await openExportSheet();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    services.sharing.isFailing = true;

    await pressControl('radio', 'PDF');
    await sendFile();

    expect(services.notifications.notices).toMatchObject([{ title: "Can't export the PDF" }]);
  });
});

describe('from the link sheet', () => {
  it('sends the file type that was tapped', async () => {
    const { services } = await openBoard({ plays: [buildPlay()], isPro: true });
    await pressButton('Share');

    await pressButton('PDF');
    await sendFile();

    expect(listFileNames(services)).toEqual(['Horns.pdf']);
  });
});

describe('in the Playbook', () => {
  const plays = [play, buildPlay({ name: 'Low post', format: 'THREE' })];

  async function openListExport() {
    await pressButton('Playbook options');
    await pressButton('Export PDF');
  }

  it('holds only the plays of the filtered list', async () => {
    const { services } = await renderApp({ plays, isPro: true });
    await pressControl('radio', '3x3');

    await openListExport();
    await sendFile();

    const [{ html }] = services.sharing.printedDocuments;
    expect(html.match(/Horns|Low post/g)).toEqual(['Low post']);
  });

  it('holds only the selected plays', async () => {
    const { services } = await renderApp({ plays, isPro: true });
    await selectPlays(['Low post']);

    await pressButton('Export');
    await sendFile();

    const [{ html }] = services.sharing.printedDocuments;
    expect(html.match(/Horns|Low post/g)).toEqual(['Low post']);
  });

  it('says that a file needs Pro before the Paywall opens', async () => {
    await renderApp({ plays });

    await openListExport();

    expect(screen.getByText('Sending a file needs Pro.')).toBeOnTheScreen();
  });

  it('sends a call sheet', async () => {
    const { services } = await renderApp({ plays, isPro: true });
    await openListExport();

    await pressControl('radio', 'Call sheet');
    await sendFile();

    expect(listFileNames(services)).toEqual(['Playbook call sheet.pdf']);
  });
});
