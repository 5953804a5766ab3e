import type { Phone, ScreenPoint } from '@/dev/screenshots/phone';

/** Returns the screen position at the given fractions of the court's width and height. */
async function getCourtPoint(phone: Phone, x: number, y: number): Promise<ScreenPoint> {
  const box = await phone.page.getByTestId('court').boundingBox();
  if (!box) throw new Error('The element with testID "court" has no bounding box');
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

async function drawPickAndRoll(phone: Phone): Promise<void> {
  await phone.tap('Auto, picks the arrow');
  await phone.drag('Attacker 5', await phone.resolvePoint('Attacker 1'));
  await phone.tap('Add scene');
  await phone.drag(
    'Attacker 1',
    await getCourtPoint(phone, 0.62, 0.69),
    await getCourtPoint(phone, 0.74, 0.62),
    await getCourtPoint(phone, 0.8, 0.48),
  );
  await phone.drag(
    'Attacker 5',
    await getCourtPoint(phone, 0.52, 0.44),
    await getCourtPoint(phone, 0.56, 0.25),
  );
  await phone.saveScreenshot('board-auto');
  await phone.tap('Add scene');
  await phone.drag('Attacker 1', await phone.resolvePoint('Attacker 5'));
}

async function captureNewPlay(phone: Phone): Promise<void> {
  await phone.tap('New play');
  await phone.tap('Horns');
  await phone.tap('Man');
  await phone.tap('Open board');
  await phone.saveScreenshot('board-new');
  await drawPickAndRoll(phone);

  await phone.tap('Move, select');
  await phone.tap(await getCourtPoint(phone, 0.7, 0.385));
  await phone.saveScreenshot('board-selection');
  await phone.tap('Edit drawing');
  await phone.saveScreenshot('board-drawing-sheet');
  await phone.tap('Done');
  await phone.tap('Deselect');
  await phone.tap('Left');
  await phone.saveScreenshot('board-empty-half');
  await phone.tap('3x3');
  await phone.saveScreenshot('board-format-notice');
}

async function captureSamplePlays(phone: Phone): Promise<void> {
  await phone.tap(phone.findControl(/^Horns pin-down/));
  await phone.tap('Scene 2');
  await phone.saveScreenshot('board');
  await phone.tap('Scene 2');
  await phone.saveScreenshot('board-scene-sheet');
  await phone.tap('Done');
  await phone.tap('Play');
  await phone.saveScreenshot('board-playback');
  await phone.tap('Play options');
  await phone.saveScreenshot('board-options');
  await phone.tap('Tags');
  await phone.saveScreenshot('board-tags');
  await phone.tap('Done');
  await phone.tap('Back');

  await phone.tap(phone.findControl(/^Press break/));
  await phone.longPress('Attacker 1');
  await phone.fillField('Name', 'Maya');
  await phone.saveScreenshot('board-token-sheet');
  await phone.tap('Done');
  await phone.saveScreenshot('board-full-court');
}

export async function captureBoard(phone: Phone): Promise<void> {
  await phone.openApp('sample&pro&api=fake');
  await captureSamplePlays(phone);
  await phone.tap('Back');
  await captureNewPlay(phone);
}
