import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Board } from '@/components/board/Board';
import { useCourtInput } from '@/components/board/court/useCourtInput';
import { CourtControls } from '@/components/board/header/CourtControls';
import { PlayMenu } from '@/components/board/header/PlayMenu';
import { SceneStrip } from '@/components/board/scenes/SceneStrip';
import { ToolButton } from '@/components/board/toolbar/ToolButton';
import { useTokenMotionStyle } from '@/components/court/useTokenMotionStyle';
import { buildArrowIcon } from '@/domain/diagram/arrowShapes';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { setDefence } from '@/domain/play/defenceEdits';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import { drawScenes } from '@/domain/tools/drawScenes';
import { pressButton, pressControl } from '@/tests/support/appActions';
import { drawSet } from '@/tests/support/basketballSets';
import { dragOnCourt, openBoard } from '@/tests/support/boardActions';
import { buildSetPlay, POST, TOP, WING } from '@/tests/support/sceneBuilders';

/** Returns the real module, with its export `name` recording its calls. */
function mockSpyOnExport(modulePath: string, name: string) {
  const module = jest.requireActual(modulePath);
  return { ...module, [name]: jest.fn(module[name]) };
}

jest.mock('@/components/board/Board', () => mockSpyOnExport('@/components/board/Board', 'Board'));
jest.mock('@/components/board/court/useCourtInput', () =>
  mockSpyOnExport('@/components/board/court/useCourtInput', 'useCourtInput'),
);
jest.mock('@/components/board/header/CourtControls', () =>
  mockSpyOnExport('@/components/board/header/CourtControls', 'CourtControls'),
);
jest.mock('@/components/board/header/PlayMenu', () =>
  mockSpyOnExport('@/components/board/header/PlayMenu', 'PlayMenu'),
);
jest.mock('@/components/board/scenes/SceneStrip', () =>
  mockSpyOnExport('@/components/board/scenes/SceneStrip', 'SceneStrip'),
);
jest.mock('@/components/board/toolbar/ToolButton', () =>
  mockSpyOnExport('@/components/board/toolbar/ToolButton', 'ToolButton'),
);
jest.mock('@/components/court/useTokenMotionStyle', () =>
  mockSpyOnExport('@/components/court/useTokenMotionStyle', 'useTokenMotionStyle'),
);
jest.mock('@/domain/diagram/arrowShapes', () =>
  mockSpyOnExport('@/domain/diagram/arrowShapes', 'buildArrowIcon'),
);
jest.mock('@/domain/diagram/sceneDiagram', () =>
  mockSpyOnExport('@/domain/diagram/sceneDiagram', 'buildSceneDiagram'),
);
jest.mock('@/domain/playback/buildTimeline', () =>
  mockSpyOnExport('@/domain/playback/buildTimeline', 'buildTimeline'),
);

/** Opens a 40-scene play with a defence, and makes the first edit, which also enables Undo. */
async function openLongPlay() {
  const play = drawScenes(setDefence(buildSetPlay(), 'man'), Array(40).fill({ strokes: [] }));
  await openBoard({ plays: [play], isPro: true });
  await dragOnCourt(TOP, WING);
}

async function countCalls(spy, action: () => Promise<void>) {
  const previousCallCount = spy.mock.calls.length;
  await action();
  return spy.mock.calls.length - previousCallCount;
}

const drawCut = () => dragOnCourt(POST, [26.5, 1]);
const addScene = () => pressButton('Add scene');

describe.each([
  ['a gesture', drawCut],
  ['Add scene', addScene],
])('%s in the first of 40 scenes', (_edit, makeEdit) => {
  it.each([
    ['no token', useTokenMotionStyle],
    ['no tool button', ToolButton],
    ['no court control', CourtControls],
    ['no menu', PlayMenu],
    ["none of the Board's frame", Board],
  ])('renders %s', async (_part, spy) => {
    await openLongPlay();

    expect(await countCalls(spy, makeEdit)).toBe(0);
  });

  it('builds no timeline', async () => {
    await openLongPlay();

    expect(await countCalls(buildTimeline, makeEdit)).toBe(0);
  });
});

it("redraws only the thumbnails in the strip's window after a gesture", async () => {
  await openLongPlay();

  expect(await countCalls(buildSceneDiagram, drawCut)).toBe(5);
});

it("does not render the strip's list after a gesture", async () => {
  await openLongPlay();

  expect(await countCalls(SceneStrip, drawCut)).toBe(0);
});

it("does not update the court's input after a gesture that moves no token", async () => {
  await openLongPlay();

  expect(await countCalls(useCourtInput, drawCut)).toBe(0);
});

it('draws only the new thumbnail after Add scene', async () => {
  await openLongPlay();

  expect(await countCalls(buildSceneDiagram, addScene)).toBe(1);
});

it('redraws only the arrow of the tool that is chosen', async () => {
  await openLongPlay();

  expect(await countCalls(buildArrowIcon, () => pressControl('radio', /^Pass,/))).toBe(1);
});

it('builds the timeline once for Play', async () => {
  await openLongPlay();

  expect(await countCalls(buildTimeline, () => pressButton('Play'))).toBe(1);
});

it('draws Spain against a defence with at most 17 paths', async () => {
  await openBoard({ plays: [setDefence(drawSet('Spain'), 'man')] });

  expect(screen.getByTestId('court').findAllByType(Path).length).toBeLessThanOrEqual(17);
});
