import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Court } from '@/components/board/court/Court';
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

export async function fireGesture(testId: string, events: object[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Drags one finger through `points`, in court metres, and lifts it. */
export async function dragOnCourt(start: Point, ...points: Point[]) {
  await fireGesture('court-drag', [
    { state: State.BEGAN, ...getTouch(start) },
    ...points.map((point) => ({ state: State.ACTIVE, ...getTouch(point) })),
  ]);
}

export async function tapOnCourt(point: Point) {
  await fireGesture('court-tap', [getTouch(point)]);
}

export async function longPressOnCourt(point: Point) {
  await fireGesture('court-long-press', [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...getTouch(point) },
  ]);
}

/** Starts a drag that stays in progress. `fireGestureHandler` always ends its gesture. */
export async function beginDrag(start: Point) {
  const { handlerTag } = getByGestureTestId('court-drag');

  async function emitEvent(eventName: string, point: Point, states: object) {
    const event = { handlerTag, numberOfPointers: 1, ...getTouch(point), ...states };
    await act(async () => {
      DeviceEventEmitter.emit(eventName, event);
      await jest.advanceTimersByTimeAsync(50);
    });
  }

  await emitEvent('onGestureHandlerStateChange', start, {
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
  await emitEvent('onGestureHandlerStateChange', start, {
    oldState: State.BEGAN,
    state: State.ACTIVE,
  });
  return {
    moveFinger: (point: Point) =>
      emitEvent('onGestureHandlerEvent', point, { state: State.ACTIVE }),
  };
}
