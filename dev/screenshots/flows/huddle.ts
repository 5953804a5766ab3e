import type { Phone } from '@/dev/screenshots/phone';

const STEP_TIMEOUT_MS = 5000;

async function playStep(phone: Phone): Promise<void> {
  await phone.tap('Next action');
  await phone.findControl('Play').waitFor({ timeout: STEP_TIMEOUT_MS });
}

async function captureStarterPlay(phone: Phone): Promise<void> {
  await phone.tap('Starter plays');
  await phone.fillField('Search starter plays', 'Horns');
  await phone.tap('Horns');
  await phone.tap('Huddle Horns');
  await phone.saveScreenshot('huddle');

  await phone.tap('Follow 5');
  await playStep(phone);
  await phone.saveScreenshot('huddle-following');

  const { x, y } = await phone.resolvePoint('Attacker 2');
  await phone.tap({ x: x + 40, y: y + 120 });
  await phone.drag({ x, y }, { x: x + 30, y: y + 70 }, { x: x + 100, y: y + 40 });
  await phone.saveScreenshot('huddle-ink');

  await phone.tap('Throw back');
  await phone.tap('Mirror the play');
  const scrubber = await phone.resolvePoint(phone.page.getByRole('slider'));
  await phone.drag(scrubber, { x: scrubber.x + 70, y: scrubber.y });
  await phone.saveScreenshot('huddle-mirrored');
  await phone.tap('Close Huddle');
  await phone.tap('Back');
}

async function captureCollection(phone: Phone): Promise<void> {
  await phone.tap('Select');
  await phone.tap('Select all');
  await phone.tap('Collection');
  await phone.fillField('Collection name', 'Riverside U14');
  await phone.tap('Create collection');
  await phone.tap('Collections');
  await phone.tap('Huddle Riverside U14');
  await phone.tap('Press break');
  await playStep(phone);
  await phone.saveScreenshot('huddle-full-court');

  await phone.tap('Zone high-low');
  await phone.tap('Defender 3');
  await phone.saveScreenshot('huddle-defender');
  await phone.tap('Close Huddle');
}

export async function captureHuddle(phone: Phone): Promise<void> {
  await phone.openApp('sample&api=fake');
  await captureCollection(phone);
  await captureStarterPlay(phone);
}
