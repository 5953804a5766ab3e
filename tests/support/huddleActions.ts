import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { EMPTY_INK, HuddleCourt } from '@/components/huddle/HuddleCourt';
import { convertToCourt, convertToView } from '@/domain/court/courtView';
import { roundToCentimetre } from '@/domain/geometry/points';
import type { Play } from '@/domain/schemas/play';
import { type CourtPosition, getCourtPoint } from '@/domain/starterPlays/courtPositions';

import { advanceTime, pressButton } from './appActions';
import { renderApp } from './renderApp';

export const FRAME_MS = 50;

/** Launches the app, and opens Huddle from the play's row. */
export async function openHuddle(play: Play) {
  const app = await renderApp({ plays: [play] });
  await pressButton(`Huddle ${play.name}`);
  await advanceTime(FRAME_MS);
  return app;
}

function getCourtProps() {
  return screen.UNSAFE_getByType(HuddleCourt).props;
}

function getTouch(position: CourtPosition) {
  const { view, scale } = getCourtProps();
  const [x, y] = convertToView(getCourtPoint(position, view.format), view);
  return { x: x * scale, y: y * scale };
}

async function fireGesture(testId: string, events: object[]) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(FRAME_MS);
}

export async function tapHuddleCourt(position: CourtPosition) {
  await fireGesture('huddle-tap', [getTouch(position)]);
}

export async function drawInk(start: CourtPosition, end: CourtPosition) {
  await fireGesture('huddle-drag', [
    { state: State.BEGAN, ...getTouch(start) },
    { state: State.ACTIVE, ...getTouch(end) },
  ]);
}

export function hasInk() {
  return getCourtProps().ink.get() !== EMPTY_INK;
}

/** Returns how the token labelled `name` is drawn at this moment. `position` is in court metres. */
export function getDrawnToken(name: string) {
  const { view, scale } = getCourtProps();
  const { opacity, transform } = getAnimatedStyle(screen.getByLabelText(name));
  const [{ translateX }, { translateY }] = transform;
  const position = convertToCourt([translateX / scale, translateY / scale], view);
  return { opacity, position: roundToCentimetre(position) };
}
