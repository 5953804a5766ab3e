import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  fillField,
  pressAndroidBack,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '@/tests/support/appActions';
import {
  dragOnCourt,
  longPressOnCourt,
  openBoard,
  selectTool,
  tapOnCourt,
} from '@/tests/support/boardActions';
import { buildPlay } from '@/tests/support/builders';
import {
  BASKET,
  buildSetPlay,
  FORWARD_INDEX,
  getDrawingTypes,
  getPosition,
  TOP,
  WING,
} from '@/tests/support/sceneBuilders';

const EMPTY_COURT_POINT = [16, 3];
const SET_TOKEN_COUNT = 4;

async function startAdding(label: string) {
  const app = await openBoard({ plays: [buildSetPlay()] });
  await pressButton('Add to court');
  await pressButton(`Add ${label.toLowerCase()}`);
  const getScene = () => app.getPlay().scenes[0];
  return { app, getScene, getAddedTokens: () => getScene().tokens.slice(SET_TOKEN_COUNT) };
}

describe('Add to court', () => {
  it.each([
    ['Attacker', 'OFFENCE'],
    ['Defender', 'DEFENCE'],
    ['Ball', 'BALL'],
    ['Cone', 'CONE'],
    ['Coach', 'COACH'],
  ])('with %s adds a token of kind %s at each tap', async (label, kind) => {
    const { getAddedTokens } = await startAdding(label);

    await tapOnCourt([16, 3]);
    await tapOnCourt([16, 12]);

    expect(getAddedTokens()).toMatchObject([
      { kind, x: 16, y: 3 },
      { kind, x: 16, y: 12 },
    ]);
  });

  it('gives a ball that is placed on a player to that player', async () => {
    const { getScene, getAddedTokens } = await startAdding('Ball');

    await tapOnCourt(WING);

    expect(getAddedTokens()).toMatchObject([{ holderId: getScene().tokens[FORWARD_INDEX].id }]);
  });

  it.each([
    ['Cone', EMPTY_COURT_POINT],
    ['Ball', EMPTY_COURT_POINT],
    ['Ball', [WING[0] - 0.8, WING[1]]],
  ])('adds one %s for a double tap at %j', async (label, point) => {
    const { getAddedTokens } = await startAdding(label);

    await tapOnCourt(point);
    await tapOnCourt(point);

    expect(getAddedTokens()).toHaveLength(1);
  });

  it('counts a tap that slips as a tap', async () => {
    const { getAddedTokens } = await startAdding('Cone');

    await dragOnCourt(EMPTY_COURT_POINT, [16.4, 3]);

    expect(getAddedTokens()).toMatchObject([{ kind: 'CONE', x: 16.4 }]);
  });

  it('moves a token that is dragged', async () => {
    const { app } = await startAdding('Cone');

    await dragOnCourt(WING, [26, 14]);

    expect(getPosition(app.getPlay(), 0, FORWARD_INDEX)).toEqual([26, 14]);
  });

  it("gives a new attacker the team's colour, and not one recoloured player's", async () => {
    const { getScene, getAddedTokens } = await startAdding('Attacker');
    await longPressOnCourt(TOP);
    await pressControl('radio', 'Purple');
    await pressButton('Done');

    await tapOnCourt(EMPTY_COURT_POINT);

    expect(getAddedTokens()).toMatchObject([{ colour: getScene().tokens[FORWARD_INDEX].colour }]);
  });

  it('adds a token each time that a screen reader activates the court', async () => {
    const { getAddedTokens } = await startAdding('Cone');

    await runAccessibilityAction('Add at the centre of the court', 'activate');
    await runAccessibilityAction('Add at the centre of the court', 'activate');

    expect(getAddedTokens()).toHaveLength(2);
  });

  it.each([
    ['Done', () => pressButton('Done')],
    ['a tool', () => selectTool('Cut')],
    ...(Platform.OS === 'android' ? [["Android's Back", pressAndroidBack]] : []),
  ])('ends with %s', async (_control, endMode) => {
    const { getAddedTokens } = await startAdding('Cone');
    await endMode();

    await tapOnCourt(EMPTY_COURT_POINT);

    expect(getAddedTokens()).toEqual([]);
  });

  it('is on when an empty court opens', async () => {
    await openBoard({ plays: [buildPlay()] });

    expect(screen.getByText('Tap the court to add attackers')).toBeOnTheScreen();
  });
});

describe('text', () => {
  async function addText(text: string) {
    const { getScene } = await startAdding('Text');
    await tapOnCourt([16, 7.5]);
    await fillField('Text', text);
    await pressButton('Done');
    return () => getScene().drawings.map((drawing) => drawing.text);
  }

  it.each([
    [' Swap  lines ', ['Swap lines']],
    [' ', []],
  ])('typed as "%s" adds %j', async (text, expectedTexts) => {
    const getTexts = await addText(text);

    expect(getTexts()).toEqual(expectedTexts);
  });

  it('names its limit', async () => {
    await addText('x'.repeat(41));

    expect(screen.getByText('Use up to 40 characters')).toBeOnTheScreen();
  });

  it.each([
    ['Rebound', ['Rebound']],
    [' ', []],
  ])('edited to "%s" leaves %j', async (text, expectedTexts) => {
    const getTexts = await addText('Swap lines');
    await selectTool('Move');
    await tapOnCourt([16, 7.5]);
    await pressButton('Edit drawing');
    await fillField('Text', text);

    await pressButton('Done');

    expect(getTexts()).toEqual(expectedTexts);
  });
});

it('draws one turn of two-line lay-ups in at most 25 gestures from an empty court', async () => {
  const app = await openBoard({ plays: [buildPlay()] });
  const shooters = [19, 17.5, 16].map((x) => [x, 13]);
  const rebounders = [19, 17.5, 16].map((x) => [x, 2]);
  const cones = [21.5, 23.5].flatMap((x) => [4, 11].map((y) => [x, y]));
  const listTaps = (points) => points.map((point) => () => tapOnCourt(point));
  const gestures = [
    ...listTaps([...shooters, ...rebounders]),
    () => pressButton('Add ball'),
    ...listTaps(shooters),
    () => pressButton('Add cone'),
    ...listTaps(cones),
    () => pressButton('Add coach'),
    () => tapOnCourt([19, 7.5]),
    () => pressButton('Done'),
    () => dragOnCourt(shooters[0], [23, 12.5], [25.3, 9.3]),
    () => dragOnCourt([25.3, 9.3], BASKET),
    () => dragOnCourt(rebounders[0], [24, 3], BASKET),
  ];

  for (const performGesture of gestures.slice(0, 25)) await performGesture();

  expect(app.getPlay().scenes[0].tokens).toHaveLength(6 + 3 + 4 + 1);
  expect(getDrawingTypes(app.getPlay())).toEqual(['DRIBBLE', 'ARROW_DOTTED', 'ARROW_SOLID']);
});
