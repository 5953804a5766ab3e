import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { formatBackupCode } from '@/domain/backup/backupCode';
import { createBackupDocument } from '@/domain/backup/backupDocument';
import { EMPTY_LIBRARY } from '@/domain/schemas/library';
import { fillField, pressButton } from '@/tests/support/appActions';
import { createBackedUpDevice } from '@/tests/support/backupDevices';
import { buildPlay } from '@/tests/support/builders';
import type { SeedOptions } from '@/tests/support/seedServices';
import { renderSettings } from '@/tests/support/settingsActions';

const BACKUP_CODE = '7KQ4M2XD9HTBW5RC3F01';
const UPLOADED_AT = '2027-01-06T08:00:00.000Z';
const backedUpPlay = buildPlay({ name: 'Spain' });
const backedUpPlays = { [backedUpPlay.id]: backedUpPlay };
const document = createBackupDocument({ ...EMPTY_LIBRARY, plays: backedUpPlays });

async function openRestoreSheet({ services = createFakeServices(), ...seed }: SeedOptions = {}) {
  services.api.backups.set(BACKUP_CODE, { document, etag: '"other"', uploadedAt: UPLOADED_AT });
  const app = await renderSettings({ services, ...seed });
  await pressButton('Restore from backup');
  return app;
}

async function findBackup(text = BACKUP_CODE) {
  await fillField('Backup code', text);
  await pressButton('Find backup');
}

describe('on a new device', () => {
  it('keeps the restored library after a relaunch', async () => {
    const app = await openRestoreSheet();
    await findBackup();

    await pressButton('Restore');

    await app.relaunchApp();
    expect(app.getState().plays).toEqual(backedUpPlays);
  });

  it('shows the entered code as its own after the restore', async () => {
    await openRestoreSheet();
    await findBackup('7kq4 m2xd 9htb w5rc 3fol');

    await pressButton('Restore');

    expect(screen.getByText('7KQ4-M2XD-9HTB-W5RC-3F01')).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  it('shows what the backup holds and what it replaces', async () => {
    await openRestoreSheet({ plays: [buildPlay(), buildPlay()] });

    await findBackup();

    expect(screen.getByText('1 play · 0 squads · 0 games')).toBeOnTheScreen();
    expect(screen.getByText('2 plays · 0 squads · 0 games')).toBeOnTheScreen();
  });

  it('shows the code that the entered code replaces', async () => {
    const { services, backupCode } = await createBackedUpDevice({ plays: [buildPlay()] });
    await openRestoreSheet({ services });

    await findBackup();

    expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(formatBackupCode(backupCode)));
  });

  it('keeps the library on Cancel', async () => {
    const play = buildPlay();
    const app = await openRestoreSheet({ plays: [play] });
    await findBackup();

    await pressButton('Cancel');

    expect(app.getState().plays).toEqual({ [play.id]: play });
  });
});

describe('failures', () => {
  it.each([
    ['an incomplete code', '7KQ4-M2XD', /This one has 8/],
    ['a wrong code', 'AAAA-AAAA-AAAA-AAAA-AAAA', /Wrong backup code/],
  ])('reports %s', async (_description, text, message) => {
    await openRestoreSheet();

    await findBackup(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it.each([
    ['offline', /No connection/],
    ['timeout', /too slow/],
  ] as const)('reports the download failure %s', async (kind, message) => {
    const app = await openRestoreSheet();
    app.services.api.failure = { kind };

    await findBackup();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it.each([
    ['a damaged backup', { plays: [{}] }, /backup is damaged/],
    ['a backup from a newer app', { version: 3 }, /newer version of Pindown/],
  ])('reports %s', async (_description, overrides, message) => {
    const { services } = await openRestoreSheet();
    services.api.backups.set(BACKUP_CODE, {
      document: { ...document, ...overrides },
      etag: '"2"',
      uploadedAt: UPLOADED_AT,
    });

    await findBackup();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('reports full storage', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await openRestoreSheet();
    await findBackup();
    app.services.storage.failWrites();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });
});

it('asks before it discards a typed code', async () => {
  await openRestoreSheet();
  await fillField('Backup code', '7KQ4-M2XD');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});
