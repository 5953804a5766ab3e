import type { Phone } from '../phone';

/** The fake server numbers its links in order. */
const PLAY_URL = 'https://pindown.example/p/Link000001';
const COLLECTION_URL = 'https://pindown.example/c/Link000002';

async function capturePlayLink(phone: Phone): Promise<void> {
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
  await phone.tap('Close');
  await phone.tap('Back');
}

async function captureCollectionLink(phone: Phone): Promise<void> {
  await phone.tap('Select');
  await phone.tap('Select all');
  await phone.tap('Collection');
  await phone.fillField('Collection name', 'Riverside U14');
  await phone.tap('Create collection');
  await phone.tap('Collections');
  await phone.tap('Riverside U14');
  await phone.tap(phone.findControl(/^Share all/));
  await phone.tap('Numbers only');
  await phone.saveScreenshot('share-collection-link');
  await phone.tap('Close');
  await phone.saveScreenshot('share-collection');
  await phone.tap('Back');
  await phone.tap('My plays');
}

async function openLink(phone: Phone, text: string): Promise<void> {
  await phone.tap('Playbook options');
  await phone.tap('Add from a link');
  await phone.fillField('Link or message', text);
  await phone.tap('Open link');
}

async function captureSaveCopy(phone: Phone): Promise<void> {
  await openLink(phone, 'See you at training');
  await phone.saveScreenshot('copy-no-link');
  await phone.tap('Close');
  await openLink(phone, 'https://pindown.example/p/aB3dE5gH7k');
  await phone.saveScreenshot('copy-stopped');
  await phone.tap('Back');
  await openLink(phone, PLAY_URL);
  await phone.saveScreenshot('copy-play');
  await phone.tap('Back');
  await openLink(phone, COLLECTION_URL);
  await phone.saveScreenshot('copy-collection');
  await phone.tap(phone.findControl(/^Add all/));
  await phone.saveScreenshot('copy-collection-added');
  await phone.tap('Back');
}

async function captureSharedLinks(phone: Phone): Promise<void> {
  await phone.tap('Settings');
  await phone.tap('Shared links');
  await phone.saveScreenshot('shared-links');
  await phone.tap('Stop sharing Horns pin-down');
  await phone.saveScreenshot('share-stop');
  await phone.tap('Stop sharing');
  await phone.saveScreenshot('share-stop-collection-offer');
}

export async function captureSharing(phone: Phone): Promise<void> {
  await phone.openApp('sample&pro&api=fake');
  await capturePlayLink(phone);
  await captureCollectionLink(phone);
  await captureSaveCopy(phone);
  await captureSharedLinks(phone);

  await phone.openApp('sample&pro&api=offline');
  await phone.tap('Horns pin-down');
  await phone.tap('Share');
  await phone.saveScreenshot('share-offline');
}
