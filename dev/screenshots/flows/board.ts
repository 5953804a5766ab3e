import { convertToView, createCourtView } from '@/domain/court/courtView';
import type { Point } from '@/domain/schemas/play';

import type { AppDriver, ScreenPoint } from '@/dev/screenshots/appDriver';

// Points are in metres, on the right half of the full court.
const VIEW = createCourtView({ format: 'FIVE', courtSide: 'RIGHT' });
const RING: Point = [26.4, 7.5];
const EMPTY_COURT_POINT: Point = [15, 1];

async function getScreenPoint(driver: AppDriver, courtPoint: Point): Promise<ScreenPoint> {
  await driver.page.getByTestId('touch-blocker').waitFor({ state: 'detached' });
  const box = await driver.page.getByTestId('court').boundingBox();
  if (!box) throw new Error('The element with testID "court" has no bounding box');
  const [x, y] = convertToView(courtPoint, VIEW);
  return { x: box.x + (x * box.width) / VIEW.width, y: box.y + (y * box.height) / VIEW.height };
}

async function dragOnCourt(driver: AppDriver, start: Point, ...waypoints: Point[]): Promise<void> {
  const screenPoints = await Promise.all(waypoints.map((point) => getScreenPoint(driver, point)));
  await driver.dragPointer(await getScreenPoint(driver, start), ...screenPoints);
}

async function tapOnCourt(driver: AppDriver, ...points: Point[]): Promise<void> {
  for (const point of points) await driver.tapTarget(await getScreenPoint(driver, point));
}

async function startPlay(driver: AppDriver, formation: string): Promise<void> {
  await driver.tapTarget('New play');
  await driver.tapTarget(driver.page.getByRole('radio', { name: formation, exact: true }));
  await driver.tapTarget('Open board');
}

async function captureSpain(driver: AppDriver): Promise<void> {
  await startPlay(driver, 'Horns');
  await driver.saveScreenshot('board-new');
  await dragOnCourt(driver, [22, 10.1], [18.2, 7.5]);
  await driver.saveScreenshot('board-action-bar');
  await dragOnCourt(driver, [18.2, 7.5], [18, 9.8], [19.3, 12], [21.6, 13.3]);
  await dragOnCourt(driver, [22, 4.9], [19.1, 8.1]);
  await dragOnCourt(driver, [19.1, 8.1], [22, 8.4], [25.2, 8.2]);
  await dragOnCourt(driver, [19.85, 7.3], [19, 4]);
  await tapOnCourt(driver, EMPTY_COURT_POINT);
  await driver.saveScreenshot('board');

  await driver.tapTarget('Scene 1');
  await driver.tapTarget(driver.findControl(/^5 rolls/));
  await driver.saveScreenshot('board-scene-sheet');
  await driver.fillField(
    'Note',
    'Wait until the screen is set. If x5 shows high, the roll is open.',
  );
  await driver.tapTarget('Add an option after this scene');
  await dragOnCourt(driver, [21.6, 13.3], [25.2, 8.2]);
  await driver.tapTarget('Edit Option 1');
  await driver.fillField('Name', 'Hit the roll');
  await driver.saveScreenshot('board-option-sheet');
  await driver.tapTarget('Done');
  await driver.tapTarget('Option 2');
  await driver.tapTarget('Shot, dotted arrow');
  await tapOnCourt(driver, [19, 4]);
  await driver.saveScreenshot('board-blocked');
  await driver.tapTarget('Auto, picks the arrow');
  await dragOnCourt(driver, [21.6, 13.3], [19, 4]);
}

async function captureDefence(driver: AppDriver): Promise<void> {
  await driver.tapTarget('Scene 1');
  await driver.tapTarget('Play options');
  await driver.saveScreenshot('board-menu');
  await driver.tapTarget('Defence');
  await driver.tapTarget('Man');
  await driver.saveScreenshot('board-defence-sheet');
  await driver.tapTarget('Done');
  await driver.longPressTarget('Defender 2');
  await driver.saveScreenshot('board-token-sheet');
  await driver.tapTarget('Done');
  await driver.tapTarget('Play options');
  await driver.tapTarget('Use a lineup');
  await driver.saveScreenshot('board-lineup-sheet');
  await driver.tapTarget(driver.findControl(/^P1 vs/).first());
  await driver.saveScreenshot('board-options');
  await driver.tapTarget('Play');
  await driver.page.waitForTimeout(2500);
  await driver.tapTarget('Pause');
  await driver.saveScreenshot('board-playback');
}

async function captureDrill(driver: AppDriver): Promise<void> {
  await startPlay(driver, 'Empty court');
  await driver.saveScreenshot('board-empty');
  await tapOnCourt(driver, [18.5, 12.6], [17, 12.6], [15.5, 12.6]);
  await tapOnCourt(driver, [18.5, 2.4], [17, 2.4], [15.5, 2.4]);
  await driver.tapTarget('Add ball');
  await tapOnCourt(driver, [18.5, 12.6], [17, 12.6], [15.5, 12.6]);
  await driver.tapTarget('Add coach');
  await tapOnCourt(driver, [18.5, 7.5]);
  await driver.tapTarget('Add text');
  await tapOnCourt(driver, [17, 7.5]);
  await driver.fillField('Text', 'Swap lines');
  await driver.tapTarget('Done');
  await driver.tapTarget('Add cone');
  await tapOnCourt(driver, [21.4, 3.6], [23.4, 4.4], [21.4, 11.4], [23.4, 10.6]);
  await driver.saveScreenshot('board-add-to-court');
  await driver.tapTarget('Done');
  await dragOnCourt(driver, [18.5, 12.6], [23.5, 12], [25.3, 9.3]);
  await dragOnCourt(driver, [25.3, 9.3], RING);
  await dragOnCourt(driver, [18.5, 2.4], [23.8, 3], RING);
  await driver.saveScreenshot('board-drill');
}

async function captureFullCourt(driver: AppDriver): Promise<void> {
  await driver.tapTarget('New play');
  await driver.tapTarget(driver.page.getByRole('radio', { name: 'Press break' }));
  await driver.tapTarget('More defences');
  await driver.tapTarget('1-2-1-1');
  await driver.tapTarget('Done');
  await driver.saveScreenshot('board-new-play-sheet');
  await driver.tapTarget('Open board');
  await driver.dragPointer('Attacker 4', await driver.resolvePoint('Attacker 1'));
  await driver.saveScreenshot('board-full-court');
  await driver.tapTarget('3x3');
  await driver.saveScreenshot('board-format-switch');
  await driver.tapTarget('Cancel');
}

export async function captureBoard(driver: AppDriver): Promise<void> {
  await driver.openApp('sample&pro&api=fake');
  await captureSpain(driver);
  await captureDefence(driver);
  await driver.tapTarget('Back');
  await captureDrill(driver);
  await driver.tapTarget('Back');
  await captureFullCourt(driver);
}
