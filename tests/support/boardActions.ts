import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Court } from '@/components/court/Court';
import { convertToCourt, convertToView } from '@/domain/court/courtView';
import { roundToCentimetre } from '@/domain/geometry/points';
import type { Play, Point } from '@/domain/schemas/play';

import { pressButton, pressControl } from './appActions';
import { renderApp } from './renderApp';
import type { SeedOptions } from './seedServices';

const COURT_AREA_LAYOUT = { x: 0, y: 0, width: 382, height: 440 };

/** Jest has no layout engine, and the Board draws its court only once it has a size. */
export async function layOutCourt() {
  await fireEventAsync(screen.getByTestId('court-area'), 'layout', {
    nativeEvent: { layout: COURT_AREA_LAYOUT },
  });
}

/** Launches the app and opens the first of `seed.plays`. */
export async function openBoard(seed: SeedOptions & { plays: Play[] }) {
  const [play] = seed.plays;
  const app = await renderApp(seed);
  await pressButton(play.name);
  await layOutCourt();
  return Object.assign(app, { getPlay: () => app.getState().plays[play.id] });
}

/** Creates a play in New play, choosing each of `choices`, and opens it. */
export async function createPlayOnScreen(...choices: string[]) {
  await pressButton('New play');
  for (const choice of choices) await pressControl('radio', choice);
  await pressButton('Open board');
  await layOutCourt();
}

export async function setWindowSize(width: number, height: number) {
  await act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

export async function pressPlayOption(label: string) {
  await pressButton('Play options');
  await pressButton(label);
}

/** `label` is the start of the tool's accessibility label. */
export async function selectTool(label: string) {
  await pressControl('radio', new RegExp(`^${label}\\b`));
}

/** Converts court metres to the coordinates of a gesture event. */
export function getTouch(courtPoint: Point) {
  const { view, scale } = screen.UNSAFE_getByType(Court).props;
  const [x, y] = convertToView(courtPoint, view);
  return { x: x * scale, y: y * scale };
}

/** Returns where the token labelled `name` is drawn at this moment, in court metres. */
export function getDrawnPosition(name: string) {
  const { view, scale } = screen.UNSAFE_getByType(Court).props;
  const [{ translateX }, { translateY }] = getAnimatedStyle(screen.getByLabelText(name)).transform;
  return roundToCentimetre(convertToCourt([translateX / scale, translateY / scale], view));
}

/** Returns the vertices of a polyline's path data, in court metres. */
export function parseCourtPath(pathData: string) {
  const { view } = screen.UNSAFE_getByType(Court).props;
  return pathData
    .slice(1)
    .split('L')
    .map((vertex) => roundToCentimetre(convertToCourt(vertex.split(' ').map(Number), view)));
}

export async function fireGesture(testId: string, events: object[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Drags one pointer through `points`, in court metres, and lifts it. */
export async function dragOnCourt(start: Point, ...points: Point[]) {
  await fireGesture('court-drag', [
    { state: State.BEGAN, ...getTouch(start) },
    ...points.map((point) => ({ state: State.ACTIVE, ...getTouch(point) })),
  ]);
}

const STRIP_CELL_WIDTH = 55;

export async function scrollSceneStrip(cellCount: number) {
  const x = cellCount * STRIP_CELL_WIDTH;
  const layoutMeasurement = { width: 2 * STRIP_CELL_WIDTH, height: 56 };
  const contentSize = { ...layoutMeasurement, width: x + layoutMeasurement.width };
  await fireEventAsync.scroll(screen.getByTestId('scene-strip'), {
    nativeEvent: { contentOffset: { x, y: 0 }, contentSize, layoutMeasurement },
  });
}

/** Holds the thumbnail at `stripIndex` of those in view, and drags it by `translationX` points. */
export async function dragScene(stripIndex: number, translationX: number) {
  await fireGesture('reorder-cell', [
    { state: State.ACTIVE, x: (stripIndex + 0.5) * STRIP_CELL_WIDTH, translationX: 0 },
    { state: State.ACTIVE, translationX },
  ]);
}

/** Returns a function that sends one gesture its next event. `fireGestureHandler` sends them all. */
function createGestureDriver(testId: string) {
  const { handlerTag } = getByGestureTestId(testId);
  let oldState: State = State.UNDETERMINED;
  return async (state: State, point: Point) => {
    const event = { handlerTag, numberOfPointers: 1, state, ...getTouch(point) };
    await act(async () => {
      if (state === oldState) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
      else DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState });
      await jest.advanceTimersByTimeAsync(50);
    });
    oldState = state;
  };
}

/** As on a device, the drag begins with every touch, and fails if the pointer does not move. */
async function pressCourt(testId: string, point: Point) {
  const driveDrag = createGestureDriver('court-drag');
  await driveDrag(State.BEGAN, point);
  await driveDrag(State.FAILED, point);
  await fireGesture(testId, [getTouch(point)]);
}

export async function tapOnCourt(point: Point) {
  await pressCourt('court-tap', point);
}

export async function longPressOnCourt(point: Point) {
  await pressCourt('court-long-press', point);
}

/** Starts a drag that stays in progress. */
export async function beginDrag(start: Point, { startsWithLongPress = false } = {}) {
  const driveDrag = createGestureDriver('court-drag');
  const driveLongPress = createGestureDriver('court-long-press');
  await driveDrag(State.BEGAN, start);
  await driveLongPress(State.BEGAN, start);
  await driveLongPress(startsWithLongPress ? State.ACTIVE : State.FAILED, start);
  await driveDrag(State.ACTIVE, start);
  return {
    movePointer: (point: Point) => driveDrag(State.ACTIVE, point),
    async releasePointer() {
      await driveDrag(State.END, start);
      if (startsWithLongPress) await driveLongPress(State.END, start);
    },
  };
}
