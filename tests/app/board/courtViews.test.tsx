import { screen } from '@testing-library/react-native';

import { getOffset, roundToCentimetre } from '@/domain/geometry/points';
import { advanceTime, pressButton, pressControl } from '@/tests/support/appActions';
import { dragOnCourt, getDrawnPosition, openBoard } from '@/tests/support/boardActions';
import { buildPlay, buildToken } from '@/tests/support/builders';
import { buildSetPlay, FORWARD_INDEX, getPosition, WING } from '@/tests/support/sceneBuilders';

describe('switching to 3x3', () => {
  function getBasketOffsets(basket) {
    return ['Attacker 1', 'Attacker 2', 'Attacker 3'].map((name) =>
      roundToCentimetre(getOffset(basket, getDrawnPosition(name))),
    );
  }

  it('keeps each token in position relative to the basket (acceptance check 8)', async () => {
    await openBoard({ plays: [buildSetPlay({ courtSide: 'RIGHT' })] });
    const fullCourtOffsets = getBasketOffsets([26.42, 7.5]);

    await pressControl('radio', '3x3');

    await advanceTime(50);
    expect(getBasketOffsets([9.42, 7.5])).toEqual(fullCourtOffsets);
  });

  it('removes the side selector', async () => {
    await openBoard({ plays: [buildSetPlay()] });

    await pressControl('radio', '3x3');

    expect(screen.queryByRole('radio', { name: 'Full' })).toBeNull();
  });

  it('says that 3x3 uses 3 players a side when the play has more', async () => {
    const tokens = [3, 6, 9, 12].map((y) => buildToken({ y }));
    const { services } = await openBoard({ plays: [buildPlay({ tokens })] });

    await pressControl('radio', '3x3');

    expect(services.notifications.notices).toMatchObject([{ title: '3x3 uses 3 players a side' }]);
  });

  it('counts the tokens that it clamps', async () => {
    const tokens = [buildToken({ x: 15, y: 3 }), buildToken({ x: 16, y: 9 }), buildToken()];
    const { services } = await openBoard({ plays: [buildPlay({ tokens })] });

    await pressControl('radio', '3x3');

    expect(services.notifications.notices).toMatchObject([
      { title: '2 tokens moved to the edge of the court' },
    ]);
  });

  it('is one undo step', async () => {
    const play = buildPlay({ courtSide: 'FULL', tokens: [buildToken({ x: 15 })] });
    const app = await openBoard({ plays: [play] });
    await pressControl('radio', '3x3');

    await pressButton('Undo');

    expect(app.getPlay()).toEqual({ ...play, updatedAt: expect.any(String) });
  });
});

describe('the side selector', () => {
  it('changes no coordinates', async () => {
    const play = buildSetPlay();
    const app = await openBoard({ plays: [play] });

    await pressControl('radio', 'Left');

    expect(app.getPlay()).toMatchObject({ courtSide: 'LEFT', scenes: play.scenes });
  });

  it('lets a drag cross the centre line in the Full view', async () => {
    const app = await openBoard({ plays: [buildSetPlay()] });
    await pressControl('radio', 'Full');

    await dragOnCourt(WING, [6, 3]);

    expect(getPosition(app.getPlay(), 0, FORWARD_INDEX)).toEqual([6, 3]);
  });

  it('offers to move the play to an empty half', async () => {
    const app = await openBoard({ plays: [buildSetPlay()] });
    await pressControl('radio', 'Left');

    await pressButton('Move the play here');

    expect(getPosition(app.getPlay(), 0, FORWARD_INDEX)).toEqual([7, 2]);
  });

  it('opens Full from the chip that counts the tokens out of view', async () => {
    await openBoard({ plays: [buildPlay({ tokens: [buildToken(), buildToken({ x: 5 })] })] });

    await pressButton(/^1 out of view/);

    expect(screen.getByRole('radio', { name: 'Full' })).toBeChecked();
  });
});
