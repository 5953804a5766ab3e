import type { Phone } from '@/dev/screenshots/phone';

export async function capturePlaybook(phone: Phone): Promise<void> {
  await phone.openApp('api=fake');
  await phone.saveScreenshot('playbook-empty');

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

  await phone.tap('New play');
  await phone.saveScreenshot('new-play');
  await phone.tap('3x3 · half court');
  await phone.tap('Man');
  await phone.saveScreenshot('new-play-3x3');
}
