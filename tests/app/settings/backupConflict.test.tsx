import { screen } from '@testing-library/react-native';

import { createBackupDocument } from '@/domain/backup/backupDocument';
import { EMPTY_LIBRARY } from '@/domain/schemas/library';
import { openTab, pressButton } from '@/tests/support/appActions';
import { buildPlay } from '@/tests/support/builders';
import { renderBackedUpSettings } from '@/tests/support/settingsActions';

const play = buildPlay({ name: 'Horns' });
const otherPlay = buildPlay({ name: 'Spain' });
const otherPlays = { [otherPlay.id]: otherPlay };
const otherDocument = createBackupDocument({ ...EMPTY_LIBRARY, plays: otherPlays });

/** Opens Settings after another device has replaced this one's backup with `document`. */
async function renderConflict(document: object = otherDocument) {
  const { app, api, backupCode } = await renderBackedUpSettings({ plays: [play] });
  const uploadedAt = new Date(2026, 11, 20, 9, 5).toISOString();
  api.backups.set(backupCode, { document, etag: '"other"', uploadedAt });
  return { app, getCloudPlays: () => api.backups.get(backupCode)?.document.plays };
}

describe('Back up now', () => {
  it("shows the date of the other device's backup", async () => {
    await renderConflict();

    await pressButton('Back up now');

    expect(screen.getByText('Backup · 20 Dec 2026, 09:05')).toBeOnTheScreen();
  });

  it.each(['1 play: Spain', '1 play: Horns'])('names the loss "%s"', async (expectedText) => {
    await renderConflict();

    await pressButton('Back up now');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'Spain'],
    ['Replace backup', 'Horns'],
  ])('followed by Replace and "%s" leaves %s in the cloud', async (answer, name) => {
    const { getCloudPlays } = await renderConflict();
    await pressButton('Back up now');
    await pressButton('Replace');

    await pressButton(answer);

    expect(getCloudPlays()).toMatchObject([{ name }]);
  });

  it('restores the other backup without asking for the code', async () => {
    const { app } = await renderConflict();
    await pressButton('Back up now');
    await pressButton('Restore');

    await pressButton('Replace and restore');

    expect(app.getState().plays).toEqual(otherPlays);
  });

  it('keeps showing a code that has survived a reinstall', async () => {
    const { app } = await renderConflict();
    app.services.storage.values.clear();
    await app.relaunchApp();
    await openTab('Settings');
    await pressButton('Back up now');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: /^Copy backup code/ })).toBeOnTheScreen();
  });

  it('can replace a damaged backup', async () => {
    const { getCloudPlays } = await renderConflict({ ...otherDocument, plays: [{}] });
    await pressButton('Back up now');
    await pressButton('Replace');

    await pressButton('Replace backup');

    expect(getCloudPlays()).toEqual([play]);
  });
});

describe('Delete cloud backup', () => {
  it.each([
    ['Keep it', 'keeps', [otherPlay]],
    ['Delete anyway', 'deletes', undefined],
  ])('asks again, and "%s" %s the backup', async (answer, _verb, expectedPlays) => {
    const { getCloudPlays } = await renderConflict();
    await pressButton('Delete cloud backup');
    await pressButton('Delete');

    await pressButton(answer);

    expect(getCloudPlays()).toEqual(expectedPlays);
  });
});
