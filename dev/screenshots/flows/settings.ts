import type { Phone } from '@/dev/screenshots/phone';

async function captureBackupOffers(phone: Phone): Promise<void> {
  await phone.openApp('api=fake');
  await phone.saveScreenshot('restore-offer');

  await phone.openApp('sample&api=fake');
  for (let addedCount = 0; addedCount < 3; addedCount += 1) {
    await phone.tap('New play');
    await phone.tap('Open board');
    await phone.tap('Back');
  }
  await phone.saveScreenshot('backup-offer');
}

async function captureBackupConflict(phone: Phone): Promise<void> {
  await phone.openApp('sample&api=conflict');
  await phone.tap('Settings');
  await phone.tap('Back up now');
  await phone.tap("I've saved it");
  await phone.tap('Back up now');
  await phone.saveScreenshot('conflict');
  await phone.tap('Replace');
  await phone.saveScreenshot('conflict-replace');
  await phone.tap('Cancel');
  await phone.tap('Restore');
  await phone.saveScreenshot('conflict-restore');
  await phone.tap('Cancel');

  await phone.tap('Delete cloud backup');
  await phone.tap('Delete');
  await phone.saveScreenshot('conflict-delete');
}

export async function captureSettings(phone: Phone): Promise<void> {
  await captureBackupConflict(phone);
  await captureBackupOffers(phone);

  await phone.openApp('sample&api=offline');
  await phone.tap('Settings');
  await phone.tap('Back up now');
  await phone.saveScreenshot('settings-offline');

  await phone.openApp('sample&pro&api=fake');
  await phone.tap('Settings');
  await phone.tap('Back up now');
  await phone.saveScreenshot('settings-save-code');
  await phone.tap("I've saved it");
  await phone.saveScreenshot('settings');

  await phone.tap('Restore from backup');
  await phone.saveScreenshot('restore-code');
  await phone.fillField('Backup code', '7KQ4-M2XD-9HTB-W5RC-3FJN');
  await phone.tap('Find backup');
  await phone.saveScreenshot('restore-wrong-code');
  await phone.fillField('Backup code', '');
  await phone.tap("Use this phone's code");
  await phone.tap('Find backup');
  await phone.saveScreenshot('restore-confirm');
  await phone.tap('Cancel');

  await phone.tap('Delete cloud backup');
  await phone.saveScreenshot('settings-delete-backup');
  await phone.tap('Cancel');

  await phone.tap('Privacy');
  await phone.saveScreenshot('privacy');
}
