import { screen } from '@testing-library/react-native';

import { setDefence } from '@/domain/play/defenceEdits';
import { switchFormat } from '@/domain/play/switchFormat';
import { drawScenes } from '@/domain/tools/drawScenes';
import { pressButton, pressControl, runAccessibilityAction } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildSetPlay, TOP, WING } from '@/tests/support/sceneBuilders';

const finishedPlay = drawScenes(buildSetPlay(), [
  { strokes: [['AUTO', TOP, [22, 2]]] },
  { strokes: [['AUTO', [22, 2], WING]] },
]);
const defendedPlay = setDefence(finishedPlay, 'man');

function getFirstDefender(play, sceneIndex = 0) {
  return play.scenes[sceneIndex].tokens.find(({ kind }) => kind === 'DEFENCE');
}

describe('the Defence sheet', () => {
  it.each(['Play options', 'Add to court'])(
    'adds a moving defence in three taps, from %s',
    async (firstButton) => {
      const app = await openBoard({ plays: [finishedPlay] });

      await pressButton(firstButton);
      await pressButton('Defence');
      await pressControl('radio', 'Man');

      expect(getFirstDefender(app.getPlay(), 1).y).toBeLessThan(
        getFirstDefender(app.getPlay(), 0).y,
      );
    },
  );

  it('takes the defenders off with None', async () => {
    const app = await openBoard({ plays: [defendedPlay] });
    await pressPlayOption('Defence');

    await pressControl('radio', 'None');

    expect(getFirstDefender(app.getPlay())).toBeUndefined();
  });

  it('turns switching on', async () => {
    const app = await openBoard({ plays: [defendedPlay] });
    await pressPlayOption('Defence');

    await pressControl('switch', 'Switch on screens');

    expect(app.getPlay().defence.isSwitchingEnabled).toBe(true);
  });

  it('offers no zone or press in 3x3', async () => {
    await openBoard({ plays: [switchFormat(finishedPlay, 'THREE').play] });

    await pressPlayOption('Defence');

    const labels = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
    expect(labels).toEqual(['None', 'Man']);
  });
});

describe("a defender's editor", () => {
  it.each([
    ['Guard 3', { attackerId: defendedPlay.scenes[0].tokens[2].id }],
    ['Stand still', null],
  ])('sets %s', async (label, expectedAssignment) => {
    const app = await openBoard({ plays: [defendedPlay] });
    await runAccessibilityAction('Defender 1', 'activate');

    await pressButton(label);

    expect(getFirstDefender(app.getPlay()).assignment).toEqual(expectedAssignment);
  });
});
