import { advanceTime, pressButton } from '@/tests/support/appActions';
import { dragOnCourt, openBoard, selectTool } from '@/tests/support/boardActions';
import { buildPlay, buildSquad } from '@/tests/support/builders';
import { buildSetPlay, FORWARD_INDEX, getPosition, WING } from '@/tests/support/sceneBuilders';

describe('an edit', () => {
  const play = buildSetPlay();
  const playKey = expect.stringContaining(play.id);

  async function editPlayInLibrary() {
    const app = await openBoard({
      plays: [play, buildPlay({ name: 'Box' })],
      squads: [buildSquad()],
    });
    await selectTool('Move');
    // Lets the launch's entitlement check reach storage.
    await advanceTime(1000);
    app.services.storage.writtenKeys = [];
    await dragOnCourt(WING, [26, 14]);
    return app;
  }

  it('writes only that play, after 500 ms', async () => {
    const { services } = await editPlayInLibrary();

    await advanceTime(500);

    expect(services.storage.writtenKeys).toEqual([playKey]);
  });

  it('is written at once on leaving the Board', async () => {
    const { services } = await editPlayInLibrary();

    await pressButton('Back');

    expect(services.storage.writtenKeys).toEqual([playKey]);
  });

  it('survives closing the app inside the 500 ms', async () => {
    const app = await editPlayInLibrary();

    await app.relaunchApp();

    expect(getPosition(app.getPlay(), 0, FORWARD_INDEX)).toEqual([26, 14]);
  });
});

describe('the screen', () => {
  it('stays awake on the Board', async () => {
    const { services } = await openBoard({ plays: [buildPlay()] });

    expect(services.device.isScreenKeptAwake).toBe(true);
  });

  it('may sleep after leaving the Board', async () => {
    const { services } = await openBoard({ plays: [buildPlay()] });

    await pressButton('Back');

    expect(services.device.isScreenKeptAwake).toBe(false);
  });
});
