import type { Phone } from '../phone';

export async function captureSharing(phone: Phone): Promise<void> {
  await phone.openApp('sample&pro&api=fake');
  await phone.tap('Horns pin-down');
  await phone.longPress(phone.findControl(/^Attacker 4/));
  await phone.fillField('Name', 'Maya');
  await phone.tap('Done');

  await phone.tap('Share');
  await phone.saveScreenshot('share-names-question');
  await phone.tap('Show names');
  await phone.saveScreenshot('share-link');

  await phone.tap('Close');
  await phone.tap('Add scene');
  await phone.tap('Play options');
  await phone.tap('Shared link');
  await phone.tap('Copy link');
  await phone.saveScreenshot('share-link-edited');
  await phone.tap('Stop sharing');
  await phone.saveScreenshot('share-stop');

  await phone.openApp('sample&pro&api=offline');
  await phone.tap('Horns pin-down');
  await phone.tap('Share');
  await phone.saveScreenshot('share-offline');
}
