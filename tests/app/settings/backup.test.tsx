import { screen } from '@testing-library/react-native';

import { formatBackupCode } from '@/domain/backup/backupCode';
import { openTab, pressButton } from '@/tests/support/appActions';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { renderBackedUpSettings, renderSettings } from '@/tests/support/settingsActions';

const play = buildPlay();
const seed = { plays: [play] };

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 7, 18, 42));
});

describe('Settings', () => {
  it('counts what is on the device', async () => {
    const squad = buildSquad();

    await renderSettings({
      plays: [play, buildPlay()],
      squads: [squad],
      games: [buildGame(squad)],
    });

    expect(screen.getByText('On this phone: 2 plays · 1 squad · 1 game')).toBeOnTheScreen();
  });

  it('opens the privacy page', async () => {
    await renderSettings();

    await pressButton('Privacy');

    expect(screen.getByRole('heading', { name: 'When you back up' })).toBeOnTheScreen();
  });

  it('copies the backup code', async () => {
    const { app, backupCode } = await renderBackedUpSettings(seed);

    await pressButton(/^Copy backup code/);

    expect(app.services.sharing.copiedTexts).toEqual([formatBackupCode(backupCode)]);
  });
});

describe('Back up now', () => {
  it('asks the coach to save the code of the first backup', async () => {
    const app = await renderSettings(seed);

    await pressButton('Back up now');

    const [backupCode] = app.services.api.backups.keys();
    expect(screen.getByRole('heading', { name: 'Save your backup code' })).toBeOnTheScreen();
    expect(screen.getByText(formatBackupCode(backupCode))).toBeOnTheScreen();
  });

  it('shows no code after a failed first backup', async () => {
    const app = await renderSettings(seed);
    app.services.api.failure = { kind: 'offline' };
    await pressButton('Back up now');

    await app.relaunchApp();
    await openTab('Settings');

    expect(screen.getByText('Created with your first backup')).toBeOnTheScreen();
  });

  it('shows the progress of the upload', async () => {
    const { api } = await renderBackedUpSettings(seed);
    jest
      .spyOn(api, 'uploadBackup')
      .mockImplementation((_code, _document, _precondition, onProgress) => {
        onProgress(0.5);
        return new Promise(() => {});
      });

    await pressButton('Back up now');

    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toHaveTextContent(/5\d%/);
  });

  it('offers to send the code of the first backup', async () => {
    const app = await renderSettings(seed);
    await pressButton('Back up now');

    await pressButton('Send code');

    const [backupCode] = app.services.api.backups.keys();
    expect(app.services.sharing.sharedTexts).toEqual([
      `Pindown backup code: ${formatBackupCode(backupCode)}`,
    ]);
  });

  it('updates the time of the last backup', async () => {
    await renderBackedUpSettings(seed);
    jest.setSystemTime(new Date(2027, 0, 7, 20, 15));

    await pressButton('Back up now');

    expect(screen.getByText('Today, 20:15')).toBeOnTheScreen();
  });

  it('ignores a second press during the upload', async () => {
    const { api } = await renderBackedUpSettings(seed);
    const uploadBackup = jest.spyOn(api, 'uploadBackup').mockReturnValue(new Promise(() => {}));
    await pressButton('Back up now');

    await pressButton('Back up now');

    expect(uploadBackup).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['offline', /No connection/],
    ['timeout', /too slow/],
    ['tooLarge', /up to 32 MB/],
  ] as const)('names the cause of the failure %s', async (kind, message) => {
    const { api } = await renderBackedUpSettings(seed);
    api.failure = { kind };

    await pressButton('Back up now');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('keeps the time of the last backup after a failure', async () => {
    const { api } = await renderBackedUpSettings(seed);
    jest.setSystemTime(new Date(2027, 0, 7, 20, 15));
    api.failure = { kind: 'offline' };

    await pressButton('Back up now');

    expect(screen.getByText('Today, 18:42')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 0],
    ['Back up anyway', 1],
  ])('answered with "%s" on an empty library makes %i uploads', async (answer, uploadCount) => {
    const { api } = await renderBackedUpSettings({});
    const uploadBackup = jest.spyOn(api, 'uploadBackup');
    await pressButton('Back up now');

    await pressButton(answer);

    expect(uploadBackup).toHaveBeenCalledTimes(uploadCount);
  });

  it('offers to start a new backup when another device has deleted it', async () => {
    const { api, backupCode } = await renderBackedUpSettings(seed);
    api.backups.clear();
    await pressButton('Back up now');

    await pressButton('Start a new backup');

    expect(api.backups.get(backupCode)?.document).toMatchObject({ plays: [play] });
  });
});

describe('Delete cloud backup', () => {
  it.each([
    ['Cancel', 1],
    ['Delete', 0],
  ])('answered with "%s" leaves %i backups', async (answer, backupCount) => {
    const { api } = await renderBackedUpSettings(seed);
    await pressButton('Delete cloud backup');

    await pressButton(answer);

    expect(api.backups.size).toBe(backupCount);
  });

  it('reports a failure', async () => {
    const { app, api } = await renderBackedUpSettings(seed);
    api.failure = { kind: 'offline' };
    await pressButton('Delete cloud backup');

    await pressButton('Delete');

    expect(app.services.notifications.notices).toMatchObject([
      { kind: 'error', title: "Can't delete the cloud backup" },
    ]);
  });
});
