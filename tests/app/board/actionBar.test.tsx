import { screen } from '@testing-library/react-native';

import { drawScenes, drawStrokes } from '@/domain/tools/drawScenes';
import { pressButton } from '@/tests/support/appActions';
import { BASKETBALL_SETS, buildSetFormation } from '@/tests/support/basketballSets';
import { dragOnCourt, openBoard, selectTool, tapOnCourt } from '@/tests/support/boardActions';
import { buildSetPlay, getDrawingTypes, POST, TOP, WING } from '@/tests/support/sceneBuilders';

const EMPTY_COURT_POINT = [16, 2];
const PASS_MIDDLE = [20, 10.25];

async function drawWithAuto(...points) {
  const app = await openBoard({ plays: [buildSetPlay()] });
  await dragOnCourt(...points);
  return app;
}

describe('after a drag, the action bar', () => {
  it('says what was understood', async () => {
    await drawWithAuto(POST, TOP);

    expect(screen.getByText('3 sets a ball screen for 1')).toBeOnTheScreen();
  });

  it('says that an arrow from open floor moves nobody', async () => {
    await drawWithAuto(EMPTY_COURT_POINT, [20, 2]);

    expect(screen.getByText('A sketch: it moves nobody')).toBeOnTheScreen();
  });

  it.each([
    { drawn: 'a pass', drag: [TOP, WING], choice: 'Hand-off', expectedTypes: ['HANDOFF'] },
    { drawn: 'a pass', drag: [TOP, WING], choice: 'Dribble', expectedTypes: ['DRIBBLE'] },
    { drawn: 'a pass', drag: [TOP, WING], choice: 'Shot', expectedTypes: ['ARROW_DOTTED'] },
    { drawn: 'a ball screen', drag: [POST, TOP], choice: 'Cut', expectedTypes: ['ARROW_SOLID'] },
    {
      drawn: 'a ball screen',
      drag: [POST, TOP],
      choice: 'Hand-off',
      expectedTypes: ['ARROW_SOLID', 'HANDOFF'],
    },
  ])('turns $drawn into a $choice', async ({ drag, choice, expectedTypes }) => {
    const app = await drawWithAuto(...drag);

    await pressButton(choice);

    expect(getDrawingTypes(app.getPlay())).toEqual(expectedTypes);
  });

  it('turns an action into a sketch', async () => {
    const app = await drawWithAuto(TOP, WING);

    await pressButton('Sketch');

    expect(app.getPlay().scenes[0].drawings).toMatchObject([{ action: null }]);
  });

  it('gives the first reading back after another choice', async () => {
    await drawWithAuto(TOP, WING);
    await pressButton('Shot');

    await pressButton('Pass');

    expect(screen.getByText('1 passes to 2')).toBeOnTheScreen();
  });

  it('makes a choice its own undo step', async () => {
    const app = await drawWithAuto(TOP, WING);
    await pressButton('Hand-off');

    await pressButton('Undo');

    expect(getDrawingTypes(app.getPlay())).toEqual(['ARROW_DASHED']);
  });

  it("changes a screen's target", async () => {
    const app = await drawWithAuto(POST, TOP);
    await pressButton('Change who the screen is for');

    await pressButton('For 2');

    const { drawings, tokens } = app.getPlay().scenes[0];
    expect(drawings[0].action.targetId).toBe(tokens[1].id);
  });

  it('does not block the next drag', async () => {
    const app = await drawWithAuto(TOP, WING);

    await dragOnCourt(TOP, [25, 8]);

    expect(getDrawingTypes(app.getPlay())).toEqual(['ARROW_DASHED', 'ARROW_SOLID']);
  });

  it("gives way to the scene's caption on a tap on open floor", async () => {
    await drawWithAuto(TOP, WING);

    await tapOnCourt(EMPTY_COURT_POINT);

    expect(screen.getByRole('button', { name: 'Scene 1 of 1: 1 passes to 2.' })).toBeOnTheScreen();
  });
});

it.each(['Move', 'Auto'])('offers the same choices for an arrow tapped with %s', async (tool) => {
  const app = await openBoard({ plays: [drawStrokes(buildSetPlay(), 0, [['AUTO', TOP, WING]])] });
  await selectTool(tool);
  await tapOnCourt(PASS_MIDDLE);

  await pressButton('Hand-off');

  expect(getDrawingTypes(app.getPlay())).toEqual(['HANDOFF']);
});

it.each([
  ['Screen', 'SCREEN', POST],
  ['Shot', 'ARROW_DOTTED', TOP],
])('a tap on a player with %s draws a %s', async (tool, type, point) => {
  const app = await openBoard({ plays: [buildSetPlay()] });
  await selectTool(tool);

  await tapOnCourt(point);

  expect(getDrawingTypes(app.getPlay())).toEqual([type]);
});

it('draws one shot for a double tap with Shot', async () => {
  const app = await openBoard({ plays: [buildSetPlay()] });
  await selectTool('Shot');

  await tapOnCourt(TOP);
  await tapOnCourt(TOP);

  expect(getDrawingTypes(app.getPlay())).toEqual(['ARROW_DOTTED']);
});

describe('a blocked action', () => {
  async function eraseFirstPass() {
    const play = drawScenes(buildSetPlay(), [
      { strokes: [['AUTO', TOP, WING]] },
      { strokes: [['AUTO', WING, POST]] },
    ]);
    await openBoard({ plays: [play] });
    await selectTool('Eraser');
    await tapOnCourt(PASS_MIDDLE);
  }

  it('has its reason in the action bar', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Pass');

    await dragOnCourt(WING, POST);

    expect(screen.getByText("2 doesn't have the ball here")).toBeOnTheScreen();
  });

  it('marks its scene in the strip', async () => {
    await eraseFirstPass();

    expect(screen.getByRole('button', { name: 'Scene 2' })).toHaveAccessibilityValue({
      text: "Has an action that can't happen",
    });
  });

  it('has its reason in the caption card', async () => {
    await eraseFirstPass();

    await pressButton('Scene 2');

    expect(screen.getByText("2 doesn't have the ball here.")).toBeOnTheScreen();
  });

  it('loses its mark once its cause is gone', async () => {
    await eraseFirstPass();
    await selectTool('Auto');

    await dragOnCourt(TOP, WING);

    expect(screen.queryByRole('button', { value: { text: /can't happen/ } })).toBeNull();
  });
});

describe('with Auto selected', () => {
  it.each([
    [
      'Spain',
      ['SCREEN', 'DRIBBLE', 'SCREEN', 'ARROW_SOLID', 'ARROW_SOLID', 'ARROW_DASHED', 'ARROW_DOTTED'],
    ],
    ['Chicago', ['SCREEN', 'ARROW_SOLID', 'HANDOFF', 'DRIBBLE', 'ARROW_SOLID']],
  ])('%s takes at most 7 gestures', async (name, expectedTypes) => {
    const app = await openBoard({ plays: [buildSetFormation(name)] });
    const gestures = BASKETBALL_SETS[name].strokes.flatMap(([toolId, ...points]) => [
      () => dragOnCourt(...points),
      ...(toolId === 'HANDOFF' ? [() => pressButton('Hand-off')] : []),
    ]);

    for (const performGesture of gestures.slice(0, 7)) await performGesture();

    expect(getDrawingTypes(app.getPlay())).toEqual(expectedTypes);
  });
});
