import type { AppDriver } from '../appDriver';

/** The fake server numbers its links in order. */
const PLAY_URL = 'https://pindown.example/p/Link000001';
const COLLECTION_URL = 'https://pindown.example/c/Link000002';

async function capturePlayLink(driver: AppDriver): Promise<void> {
  await driver.tapTarget('Horns pin-down');
  await driver.longPressTarget(driver.findControl(/^Attacker 4/));
  await driver.fillField('Name', 'Maya');
  await driver.tapTarget('Done');

  await driver.tapTarget('Share');
  await driver.saveScreenshot('share-names-question');
  await driver.tapTarget('Show names');
  await driver.saveScreenshot('share-link');

  await driver.tapTarget('Close');
  await driver.tapTarget('Add scene');
  await driver.tapTarget('Play options');
  await driver.tapTarget('Shared link');
  await driver.tapTarget('Copy link');
  await driver.saveScreenshot('share-link-edited');
  await driver.tapTarget('Close');
  await driver.tapTarget('Back');
}

async function captureCollectionLink(driver: AppDriver): Promise<void> {
  await driver.createCollection('Riverside U14');
  await driver.tapTarget('Collections');
  await driver.tapTarget('Riverside U14');
  await driver.tapTarget(driver.findControl(/^Share all/));
  await driver.tapTarget('Numbers only');
  await driver.saveScreenshot('share-collection-link');
  await driver.tapTarget('Close');
  await driver.saveScreenshot('share-collection');
  await driver.tapTarget('Back');
  await driver.tapTarget('My plays');
}

async function openLink(driver: AppDriver, text: string): Promise<void> {
  await driver.tapTarget('Playbook options');
  await driver.tapTarget('Add from a link');
  await driver.fillField('Link or message', text);
  await driver.tapTarget('Open link');
}

async function captureSaveCopy(driver: AppDriver): Promise<void> {
  await openLink(driver, 'See you at training');
  await driver.saveScreenshot('copy-no-link');
  await driver.tapTarget('Close');
  await openLink(driver, 'https://pindown.example/p/aB3dE5gH7k');
  await driver.saveScreenshot('copy-stopped');
  await driver.tapTarget('Back');
  await openLink(driver, PLAY_URL);
  await driver.saveScreenshot('copy-play');
  await driver.tapTarget('Back');
  await openLink(driver, COLLECTION_URL);
  await driver.saveScreenshot('copy-collection');
  await driver.tapTarget(driver.findControl(/^Add all/));
  await driver.saveScreenshot('copy-collection-added');
  await driver.tapTarget('Back');
}

async function captureSharedLinks(driver: AppDriver): Promise<void> {
  await driver.tapTarget('Settings');
  await driver.tapTarget('Shared links');
  await driver.saveScreenshot('shared-links');
  await driver.tapTarget('Stop sharing Horns pin-down');
  await driver.saveScreenshot('share-stop');
  await driver.tapTarget('Stop sharing');
  await driver.saveScreenshot('share-stop-collection-offer');
}

export async function captureSharing(driver: AppDriver): Promise<void> {
  await driver.openApp('sample&pro&api=fake');
  await capturePlayLink(driver);
  await captureCollectionLink(driver);
  await captureSaveCopy(driver);
  await captureSharedLinks(driver);

  await driver.openApp('sample&pro&api=offline');
  await driver.tapTarget('Horns pin-down');
  await driver.tapTarget('Share');
  await driver.saveScreenshot('share-offline');
}
