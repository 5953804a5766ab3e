import type { AppDriver } from '@/dev/screenshots/appDriver';

async function captureStarterPlays(driver: AppDriver): Promise<void> {
  await driver.openApp('api=fake');
  await driver.saveScreenshot('playbook-empty');
  await driver.tapTarget('Collections');
  await driver.saveScreenshot('collections-empty');
  await driver.tapTarget('Starter plays');
  await driver.saveScreenshot('starter-plays');
  await driver.fillField('Search starter plays', 'hrons');
  await driver.tapTarget('Horns');
  await driver.saveScreenshot('starter-play');
}

async function captureCollection(driver: AppDriver): Promise<void> {
  await driver.tapTarget('Select');
  await driver.tapTarget('Select all');
  await driver.saveScreenshot('playbook-selection');
  await driver.tapTarget('Collection');
  await driver.fillField('Collection name', 'Riverside U14');
  await driver.tapTarget('Create collection');
  await driver.tapTarget('Collections');
  await driver.saveScreenshot('collections');
  await driver.tapTarget('Riverside U14');
  const { x, y } = await driver.resolvePoint(driver.findControl(/^Reorder/).first());
  await driver.dragPointer({ x, y }, { x, y: y + 100 });
  await driver.saveScreenshot('collection');
  await driver.tapTarget('Add plays');
  await driver.saveScreenshot('collection-plays');
  await driver.tapTarget('Done');
  await driver.tapTarget('Back');
  await driver.tapTarget('My plays');
}

export async function capturePlaybook(driver: AppDriver): Promise<void> {
  await captureStarterPlays(driver);

  await driver.openApp('sample&api=fake');
  await driver.saveScreenshot('playbook');

  const { x, y } = await driver.resolvePoint('Press break');
  await driver.dragPointer({ x: x + 80, y }, { x: x - 100, y });
  await driver.saveScreenshot('playbook-swiped');
  await driver.tapTarget('Delete');
  await driver.saveScreenshot('playbook-delete');
  await driver.tapTarget('Cancel');

  await driver.fillField('Search plays', 'triangle');
  await driver.saveScreenshot('playbook-no-results');
  await driver.tapTarget('Show all plays');

  await captureCollection(driver);

  await driver.tapTarget('New play');
  await driver.saveScreenshot('new-play');
  await driver.tapTarget('3x3 · half court');
  await driver.tapTarget('Man');
  await driver.saveScreenshot('new-play-3x3');
}
