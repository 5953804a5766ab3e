import type { AppDriver } from '@/dev/screenshots/appDriver';

async function captureBackupOffers(driver: AppDriver): Promise<void> {
  await driver.openApp('api=fake');
  await driver.saveScreenshot('restore-offer');

  await driver.openApp('sample&api=fake');
  for (let addedCount = 0; addedCount < 3; addedCount += 1) {
    await driver.tapTarget('New play');
    await driver.tapTarget('Open board');
    await driver.tapTarget('Back');
  }
  await driver.saveScreenshot('backup-offer');
}

async function captureBackupConflict(driver: AppDriver): Promise<void> {
  await driver.openApp('sample&api=conflict');
  await driver.tapTarget('Settings');
  await driver.tapTarget('Back up now');
  await driver.tapTarget("I've saved it");
  await driver.tapTarget('Back up now');
  await driver.saveScreenshot('conflict');
  await driver.tapTarget('Replace');
  await driver.saveScreenshot('conflict-replace');
  await driver.tapTarget('Cancel');
  await driver.tapTarget('Restore');
  await driver.saveScreenshot('conflict-restore');
  await driver.tapTarget('Cancel');

  await driver.tapTarget('Delete cloud backup');
  await driver.tapTarget('Delete');
  await driver.saveScreenshot('conflict-delete');
}

export async function captureSettings(driver: AppDriver): Promise<void> {
  await captureBackupConflict(driver);
  await captureBackupOffers(driver);

  await driver.openApp('sample&api=offline');
  await driver.tapTarget('Settings');
  await driver.tapTarget('Back up now');
  await driver.saveScreenshot('settings-offline');

  await driver.openApp('sample&pro&api=fake');
  await driver.tapTarget('Settings');
  await driver.tapTarget('Back up now');
  await driver.saveScreenshot('settings-save-code');
  await driver.tapTarget("I've saved it");
  await driver.saveScreenshot('settings');

  await driver.tapTarget('Restore from backup');
  await driver.saveScreenshot('restore-code');
  await driver.fillField('Backup code', '7KQ4-M2XD-9HTB-W5RC-3FJN');
  await driver.tapTarget('Find backup');
  await driver.saveScreenshot('restore-wrong-code');
  await driver.fillField('Backup code', '');
  await driver.tapTarget("Use this phone's code");
  await driver.tapTarget('Find backup');
  await driver.saveScreenshot('restore-confirm');
  await driver.tapTarget('Cancel');

  await driver.tapTarget('Delete cloud backup');
  await driver.saveScreenshot('settings-delete-backup');
  await driver.tapTarget('Cancel');

  await driver.tapTarget('Privacy');
  await driver.saveScreenshot('privacy');
}
