import type { Phone } from '@/dev/screenshots/phone';

async function captureStarterPlays(phone: Phone): Promise<void> {
  await phone.openApp('api=fake');
  await phone.saveScreenshot('playbook-empty');
  await phone.tap('Collections');
  await phone.saveScreenshot('collections-empty');
  await phone.tap('Starter plays');
  await phone.saveScreenshot('starter-plays');
  await phone.fillField('Search starter plays', 'hrons');
  await phone.tap('Horns');
  await phone.saveScreenshot('starter-play');
}

async function captureCollection(phone: Phone): Promise<void> {
  await phone.tap('Select');
  await phone.tap('Select all');
  await phone.saveScreenshot('playbook-selection');
  await phone.tap('Collection');
  await phone.fillField('Collection name', 'Riverside U14');
  await phone.tap('Create collection');
  await phone.tap('Collections');
  await phone.saveScreenshot('collections');
  await phone.tap('Riverside U14');
  const { x, y } = await phone.resolvePoint(phone.findControl(/^Reorder/).first());
  await phone.drag({ x, y }, { x, y: y + 100 });
  await phone.saveScreenshot('collection');
  await phone.tap('Add plays');
  await phone.saveScreenshot('collection-plays');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tap('My plays');
}

export async function capturePlaybook(phone: Phone): Promise<void> {
  await captureStarterPlays(phone);

  await phone.openApp('sample&api=fake');
  await phone.saveScreenshot('playbook');

  const { x, y } = await phone.resolvePoint('Press break');
  await phone.drag({ x: x + 80, y }, { x: x - 100, y });
  await phone.saveScreenshot('playbook-swiped');
  await phone.tap('Delete');
  await phone.saveScreenshot('playbook-delete');
  await phone.tap('Cancel');

  await phone.fillField('Search plays', 'triangle');
  await phone.saveScreenshot('playbook-no-results');
  await phone.tap('Show all plays');

  await captureCollection(phone);

  await phone.tap('New play');
  await phone.saveScreenshot('new-play');
  await phone.tap('3x3 · half court');
  await phone.tap('Man');
  await phone.saveScreenshot('new-play-3x3');
}
