import type { AppDriver } from '@/dev/screenshots/appDriver';

const STEP_TIMEOUT_MS = 5000;

async function playStep(driver: AppDriver): Promise<void> {
  await driver.tapTarget('Next action');
  await driver.findControl('Play').waitFor({ timeout: STEP_TIMEOUT_MS });
}

async function captureStarterPlay(driver: AppDriver): Promise<void> {
  await driver.tapTarget('Starter plays');
  await driver.fillField('Search starter plays', 'Horns');
  await driver.tapTarget('Horns');
  await driver.tapTarget('Huddle Horns');
  await driver.saveScreenshot('huddle');

  await driver.tapTarget('Follow 5');
  await playStep(driver);
  await driver.saveScreenshot('huddle-following');

  const { x, y } = await driver.resolvePoint('Attacker 2');
  await driver.tapTarget({ x: x + 40, y: y + 120 });
  await driver.dragPointer({ x, y }, { x: x + 30, y: y + 70 }, { x: x + 100, y: y + 40 });
  await driver.saveScreenshot('huddle-ink');

  await driver.tapTarget('Throw back');
  await driver.tapTarget('Mirror the play');
  const scrubber = await driver.resolvePoint(driver.page.getByRole('slider'));
  await driver.dragPointer(scrubber, { x: scrubber.x + 70, y: scrubber.y });
  await driver.saveScreenshot('huddle-mirrored');
  await driver.tapTarget('Close Huddle');
  await driver.tapTarget('Back');
}

async function captureCollection(driver: AppDriver): Promise<void> {
  await driver.createCollection('Riverside U14');
  await driver.tapTarget('Collections');
  await driver.tapTarget('Huddle Riverside U14');
  await driver.tapTarget('Press break');
  await playStep(driver);
  await driver.saveScreenshot('huddle-full-court');

  await driver.tapTarget('Zone high-low');
  await driver.tapTarget('Defender 3');
  await driver.saveScreenshot('huddle-defender');
  await driver.tapTarget('Close Huddle');
}

export async function captureHuddle(driver: AppDriver): Promise<void> {
  await driver.openApp('sample&api=fake');
  await captureCollection(driver);
  await captureStarterPlay(driver);
}
