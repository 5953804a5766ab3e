import { pressButton, pressControl } from '@/tests/support/appActions';
import { dragOnCourt, openBoard, selectTool, tapOnCourt } from '@/tests/support/boardActions';
import { buildDrawing } from '@/tests/support/builders';
import { BASKET, buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

describe('a drag', () => {
  it.each([
    { tool: 'Auto', type: 'ARROW_DOTTED', points: [TOP, BASKET] },
    { tool: 'Cut, solid arrow', type: 'ARROW_SOLID', points: [WING, [25, 10]] },
    { tool: 'Pass, dashed arrow', type: 'ARROW_DASHED', points: [TOP, WING] },
    { tool: 'Dribble, zigzag arrow', type: 'DRIBBLE', points: [TOP, [22, 4]] },
    { tool: 'Screen, line with a bar', type: 'SCREEN', points: [POST, [22, 6]] },
    { tool: 'Shot, dotted arrow', type: 'ARROW_DOTTED', points: [TOP, BASKET] },
    { tool: 'Freehand', type: 'FREEHAND', points: [TOP, [16, 3], [18, 2]] },
    { tool: 'Rectangle', type: 'RECT', points: [TOP, [16, 3]] },
    { tool: 'Circle', type: 'CIRCLE', points: [TOP, [21, 7.5]] },
  ])('with $tool draws a $type', async ({ tool, type, points }) => {
    const app = await openBoard({ plays: [buildSetPlay()] });
    await selectTool(tool);

    await dragOnCourt(...points);

    expect(app.getPlay().scenes[0].drawings).toMatchObject([{ type, points }]);
  });

  it('uses the chosen colour and width', async () => {
    const app = await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Cut');
    await pressButton('Colour and width');
    await pressControl('radio', 'Blue');
    await pressControl('radio', 'Thick');
    await pressButton('Done');

    await dragOnCourt(WING, [25, 10]);

    expect(app.getPlay().scenes[0].drawings).toMatchObject([{ colour: '#1e88e5', width: 3.5 }]);
  });

  it('plays a haptic when an arrow snaps to a player', async () => {
    const { services } = await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Cut');

    await dragOnCourt([21.5, 12.6], [25, 10]);

    expect(services.device.hapticCount).toBe(1);
  });
});

describe('the eraser', () => {
  const lines = [2, 4, 10].map((y) =>
    buildDrawing({
      points: [
        [15, y],
        [18, y],
      ],
    }),
  );

  it('removes each drawing that a fast swipe crosses between two touch samples', async () => {
    const app = await openBoard({ plays: [buildSetPlay({ drawings: lines })] });
    await selectTool('Eraser');

    await dragOnCourt([16.5, 0.5], [16.5, 6]);

    expect(app.getPlay().scenes[0].drawings).toEqual([lines[2]]);
  });

  it('removes a tapped drawing', async () => {
    const app = await openBoard({ plays: [buildSetPlay({ drawings: lines })] });
    await selectTool('Eraser');

    await tapOnCourt([16.5, 4]);

    expect(app.getPlay().scenes[0].drawings).toEqual([lines[0], lines[2]]);
  });

  it('leaves the tokens that it crosses', async () => {
    const play = buildSetPlay();
    const app = await openBoard({ plays: [play] });
    await selectTool('Eraser');

    await dragOnCourt(TOP, WING);

    expect(app.getPlay()).toEqual(play);
  });
});
