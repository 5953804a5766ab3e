import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/appActions';
import { dragOnCourt, openBoard, selectTool, tapOnCourt } from '@/tests/support/boardActions';
import { buildDrawing } from '@/tests/support/builders';
import {
  BALL_INDEX,
  buildSetPlay,
  FORWARD_INDEX,
  getDrawingTypes,
  getPosition,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

describe('the opening tool', () => {
  it.each([
    ['Auto', 'no drawings', []],
    ['Move', 'a drawing', [buildDrawing()]],
  ])('is %s for a play with %s', async (tool, _content, drawings) => {
    await openBoard({ plays: [buildSetPlay({ drawings })] });

    expect(screen.getByRole('radio', { name: new RegExp(`^${tool}`) })).toBeChecked();
  });
});

describe('Move', () => {
  async function openBoardWithMove() {
    const app = await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Move');
    return app;
  }

  it('drags a token', async () => {
    const app = await openBoardWithMove();

    await dragOnCourt(WING, [26, 14]);

    expect(getPosition(app.getPlay(), 0, FORWARD_INDEX)).toEqual([26, 14]);
  });

  it('carries the ball with its holder', async () => {
    const app = await openBoardWithMove();

    await dragOnCourt(TOP, [18, 3]);

    expect(getPosition(app.getPlay(), 0, BALL_INDEX)).toEqual([18, 3]);
  });

  it('gives a ball that is dropped near a player to that player', async () => {
    const app = await openBoardWithMove();
    const holderShoulder = [TOP[0] + 0.45, TOP[1] + 0.45];

    await dragOnCourt(holderShoulder, [21.4, 12.7]);

    expect(getPosition(app.getPlay(), 0, BALL_INDEX)).toEqual(WING);
  });

  it('stops a token 0.5 m outside the sideline', async () => {
    const app = await openBoardWithMove();

    await dragOnCourt(WING, [21, 18]);

    expect(getPosition(app.getPlay(), 0, FORWARD_INDEX)).toEqual([21, 15.5]);
  });

  it('plays a haptic when it picks a token up', async () => {
    const { services } = await openBoardWithMove();

    await dragOnCourt(WING, [26, 14]);

    expect(services.device.hapticCount).toBe(1);
  });
});

describe('a selected drawing', () => {
  const START = [15, 2];
  const MIDDLE = [17.5, 2];
  const END = [20, 2];

  async function selectDrawing() {
    const drawings = [buildDrawing({ points: [START, END] })];
    const app = await openBoard({ plays: [buildSetPlay({ drawings })] });
    await tapOnCourt(MIDDLE);
    return app;
  }

  it('moves with a drag of its line', async () => {
    const app = await selectDrawing();

    await dragOnCourt(MIDDLE, [18.5, 4]);

    expect(app.getPlay().scenes[0].drawings[0].points).toEqual([
      [16, 4],
      [21, 4],
    ]);
  });

  it('stops at the edge of the view', async () => {
    const app = await selectDrawing();

    await dragOnCourt(MIDDLE, [5, 2]);

    expect(app.getPlay().scenes[0].drawings[0].points[0]).toEqual([13.5, 2]);
  });

  it('stretches with a drag of its end', async () => {
    const app = await selectDrawing();

    await dragOnCourt(END, [22, 1]);

    expect(app.getPlay().scenes[0].drawings[0].points).toEqual([START, [22, 1]]);
  });

  it('changes its type', async () => {
    const app = await selectDrawing();

    await pressButton('Screen');

    expect(getDrawingTypes(app.getPlay())).toEqual(['SCREEN']);
  });

  it('changes its colour', async () => {
    const app = await selectDrawing();
    await pressButton('Edit drawing');

    await pressControl('radio', 'Blue');

    expect(app.getPlay().scenes[0].drawings[0].colour).toBe('#1e88e5');
  });

  it('is deleted by its button', async () => {
    const app = await selectDrawing();

    await pressButton('Delete drawing');

    expect(getDrawingTypes(app.getPlay())).toEqual([]);
  });

  it('is deselected by a tap on open floor', async () => {
    await selectDrawing();

    await tapOnCourt([16, 11]);

    expect(screen.queryByRole('button', { name: 'Delete drawing' })).toBeNull();
  });
});
