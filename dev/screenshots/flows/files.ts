import type { AppDriver } from '../appDriver';

/** The preview downloads what the native app would share. */
async function sendFile(driver: AppDriver, buttonName: string): Promise<void> {
  await Promise.all([driver.page.waitForEvent('download'), driver.tapTarget(buttonName)]);
}

export async function captureFiles(driver: AppDriver): Promise<void> {
  await driver.openApp('sample&pro&api=fake');
  await driver.tapTarget('Playbook options');
  await driver.tapTarget('Export PDF');
  await driver.tapTarget('Call sheet');
  await driver.saveScreenshot('file-call-sheet');
  await sendFile(driver, 'Send PDF');

  await driver.tapTarget('Horns pin-down');
  await driver.tapTarget('Play options');
  await driver.tapTarget('Send a file');
  await driver.saveScreenshot('file-picture');
  await sendFile(driver, 'Send picture');

  await driver.tapTarget('Share');
  await driver.resolvePoint('GIF');
  await driver.saveScreenshot('file-link-sheet');
  await driver.tapTarget('GIF');
  await driver.saveScreenshot('file-gif');
  await driver.tapTarget('Send GIF');
  await driver.saveScreenshot('file-gif-progress');
}
