import type { Phone } from '../phone';

/** The preview downloads what a phone would share. */
async function sendFile(phone: Phone, buttonName: string): Promise<void> {
  await Promise.all([phone.page.waitForEvent('download'), phone.tap(buttonName)]);
}

export async function captureFiles(phone: Phone): Promise<void> {
  await phone.openApp('sample&pro&api=fake');
  await phone.tap('Playbook options');
  await phone.tap('Export PDF');
  await phone.tap('Call sheet');
  await phone.saveScreenshot('file-call-sheet');
  await sendFile(phone, 'Send PDF');

  await phone.tap('Horns pin-down');
  await phone.tap('Play options');
  await phone.tap('Send a file');
  await phone.saveScreenshot('file-picture');
  await sendFile(phone, 'Send picture');

  await phone.tap('Share');
  await phone.resolvePoint('GIF');
  await phone.saveScreenshot('file-link-sheet');
  await phone.tap('GIF');
  await phone.saveScreenshot('file-gif');
  await phone.tap('Send GIF');
  await phone.saveScreenshot('file-gif-progress');
}
