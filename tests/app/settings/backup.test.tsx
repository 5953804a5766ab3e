import { screen } from '@testing-library/react-native';

import { formatBackupCode } from '@/domain/backup/backupCode';
import { pressButton } from '@/tests/support/appActions';
import { buildGame, buildPlay, buildSquad } from '@/tests/support/builders';
import { renderBackedUpSettings, renderSettings } from '@/tests/support/settingsActions';

const play = buildPlay();
const seed = { plays: [play] };

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 7, 18, 42));
});

describe('Settings', () => {
  it('counts what is on the phone', async () => {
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

  it('offers to start a new backup when another phone has deleted it', async () => {
    const { api, backupCode } = await renderBackedUpSettings(seed);
    api.backups.clear();
    await pressButton('Back up now');

    await pressButton('Start a new backup');

    expect(api.backups.get(backupCode)?.document).toMatchObject({ plays: [play] });
  });
});

describe('when the cloud holds a different backup', () => {
  const otherPlay = buildPlay({ name: 'Spain' });

  async function causeConflict() {
    const { app, api, backupCode } = await renderBackedUpSettings(seed);
    const { document } = api.backups.get(backupCode);
    api.backups.set(backupCode, { document: { ...document, plays: [otherPlay] }, etag: '"other"' });
    await pressButton('Back up now');
    return { app, api, backupCode };
  }

  it('says so', async () => {
    await causeConflict();

    expect(screen.getByText('The cloud holds a different backup')).toBeOnTheScreen();
  });

  it("uploads this phone's library on Replace", async () => {
    const { api, backupCode } = await causeConflict();

    await pressButton('Replace');

    expect(api.backups.get(backupCode)?.document).toMatchObject({ plays: [play] });
  });

  it('restores the other backup without asking for the code on Restore', async () => {
    const { app } = await causeConflict();

    await pressButton('Restore');
    await pressButton('Find backup');
    await pressButton('Replace and restore');

    expect(app.getState().plays).toEqual({ [otherPlay.id]: otherPlay });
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
