import { convertToView, createCourtView } from '@/domain/court/courtView';
import type { Point } from '@/domain/schemas/play';

import type { Phone, ScreenPoint } from '@/dev/screenshots/phone';

// Points are in metres, on the right half of the full court.
const VIEW = createCourtView({ format: 'FIVE', courtSide: 'RIGHT' });
const RING: Point = [26.4, 7.5];
const OPEN_FLOOR: Point = [15, 1];

async function getScreenPoint(phone: Phone, courtPoint: Point): Promise<ScreenPoint> {
  await phone.page.getByTestId('touch-blocker').waitFor({ state: 'detached' });
  const box = await phone.page.getByTestId('court').boundingBox();
  if (!box) throw new Error('The element with testID "court" has no bounding box');
  const [x, y] = convertToView(courtPoint, VIEW);
  return { x: box.x + (x * box.width) / VIEW.width, y: box.y + (y * box.height) / VIEW.height };
}

async function dragOnCourt(phone: Phone, start: Point, ...waypoints: Point[]): Promise<void> {
  const screenPoints = await Promise.all(waypoints.map((point) => getScreenPoint(phone, point)));
  await phone.drag(await getScreenPoint(phone, start), ...screenPoints);
}

async function tapOnCourt(phone: Phone, ...points: Point[]): Promise<void> {
  for (const point of points) await phone.tap(await getScreenPoint(phone, point));
}

async function startPlay(phone: Phone, formation: string): Promise<void> {
  await phone.tap('New play');
  await phone.tap(phone.page.getByRole('radio', { name: formation, exact: true }));
  await phone.tap('Open board');
}

async function captureSpain(phone: Phone): Promise<void> {
  await startPlay(phone, 'Horns');
  await phone.saveScreenshot('board-new');
  await dragOnCourt(phone, [22, 10.1], [18.2, 7.5]);
  await phone.saveScreenshot('board-action-bar');
  await dragOnCourt(phone, [18.2, 7.5], [18, 9.8], [19.3, 12], [21.6, 13.3]);
  await dragOnCourt(phone, [22, 4.9], [19.1, 8.1]);
  await dragOnCourt(phone, [19.1, 8.1], [22, 8.4], [25.2, 8.2]);
  await dragOnCourt(phone, [19.85, 7.3], [19, 4]);
  await tapOnCourt(phone, OPEN_FLOOR);
  await phone.saveScreenshot('board');

  await phone.tap('Scene 1');
  await phone.tap(phone.findControl(/^5 rolls/));
  await phone.saveScreenshot('board-scene-sheet');
  await phone.fillField(
    'Note',
    'Wait until the screen is set. If x5 shows high, the roll is open.',
  );
  await phone.tap('Add an option after this scene');
  await dragOnCourt(phone, [21.6, 13.3], [25.2, 8.2]);
  await phone.tap('Edit Option 1');
  await phone.fillField('Name', 'Hit the roll');
  await phone.saveScreenshot('board-option-sheet');
  await phone.tap('Done');
  await phone.tap('Option 2');
  await phone.tap('Shot, dotted arrow');
  await tapOnCourt(phone, [19, 4]);
  await phone.saveScreenshot('board-blocked');
  await phone.tap('Auto, picks the arrow');
  await dragOnCourt(phone, [21.6, 13.3], [19, 4]);
}

async function captureDefence(phone: Phone): Promise<void> {
  await phone.tap('Scene 1');
  await phone.tap('Play options');
  await phone.saveScreenshot('board-menu');
  await phone.tap('Defence');
  await phone.tap('Man');
  await phone.saveScreenshot('board-defence-sheet');
  await phone.tap('Done');
  await phone.longPress('Defender 2');
  await phone.saveScreenshot('board-token-sheet');
  await phone.tap('Done');
  await phone.tap('Play options');
  await phone.tap('Use a lineup');
  await phone.saveScreenshot('board-lineup-sheet');
  await phone.tap(phone.findControl(/^P1 vs/).first());
  await phone.saveScreenshot('board-options');
  await phone.tap('Play');
  await phone.page.waitForTimeout(2500);
  await phone.tap('Pause');
  await phone.saveScreenshot('board-playback');
}

async function captureDrill(phone: Phone): Promise<void> {
  await startPlay(phone, 'Empty court');
  await phone.saveScreenshot('board-empty');
  await tapOnCourt(phone, [18.5, 12.6], [17, 12.6], [15.5, 12.6]);
  await tapOnCourt(phone, [18.5, 2.4], [17, 2.4], [15.5, 2.4]);
  await phone.tap('Add ball');
  await tapOnCourt(phone, [18.5, 12.6], [17, 12.6], [15.5, 12.6]);
  await phone.tap('Add coach');
  await tapOnCourt(phone, [18.5, 7.5]);
  await phone.tap('Add text');
  await tapOnCourt(phone, [17, 7.5]);
  await phone.fillField('Text', 'Swap lines');
  await phone.tap('Done');
  await phone.tap('Add cone');
  await tapOnCourt(phone, [21.4, 3.6], [23.4, 4.4], [21.4, 11.4], [23.4, 10.6]);
  await phone.saveScreenshot('board-add-to-court');
  await phone.tap('Done');
  await dragOnCourt(phone, [18.5, 12.6], [23.5, 12], [25.3, 9.3]);
  await dragOnCourt(phone, [25.3, 9.3], RING);
  await dragOnCourt(phone, [18.5, 2.4], [23.8, 3], RING);
  await phone.saveScreenshot('board-drill');
}

async function captureFullCourt(phone: Phone): Promise<void> {
  await phone.tap('New play');
  await phone.tap(phone.page.getByRole('radio', { name: 'Press break' }));
  await phone.tap('More defences');
  await phone.tap('1-2-1-1');
  await phone.tap('Done');
  await phone.saveScreenshot('board-new-play-sheet');
  await phone.tap('Open board');
  await phone.drag('Attacker 4', await phone.resolvePoint('Attacker 1'));
  await phone.saveScreenshot('board-full-court');
  await phone.tap('3x3');
  await phone.saveScreenshot('board-format-switch');
  await phone.tap('Cancel');
}

export async function captureBoard(phone: Phone): Promise<void> {
  await phone.openApp('sample&pro&api=fake');
  await captureSpain(phone);
  await captureDefence(phone);
  await phone.tap('Back');
  await captureDrill(phone);
  await phone.tap('Back');
  await captureFullCourt(phone);
}
