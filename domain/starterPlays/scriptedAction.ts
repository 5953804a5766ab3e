import type { ArrowType } from '@/domain/actions/drawingTypes';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import type { SceneState } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
import { createCourtView } from '@/domain/court/courtView';
import { getBasket } from '@/domain/court/dimensions';
import { getTokenSymbol } from '@/domain/diagram/tokenShapes';
import { setActionTiming, setScreenTarget } from '@/domain/play/drawingEdits';
import { updateScene } from '@/domain/play/sceneStarts';
import type { Play, Point } from '@/domain/schemas/play';
import { readDrag } from '@/domain/tools/readDrag';
import { DEFAULT_DRAWING_STYLE } from '@/domain/tools/tool';

import { getCourtPoint } from './courtPositions';
import type { ActionScript, ScriptPlayer } from './playScript';

const ARROW_TYPES: Record<ActionScript[1], ArrowType> = {
  'cuts to': 'ARROW_SOLID',
  'dribbles to': 'DRIBBLE',
  'passes to': 'ARROW_DASHED',
  'hands off to': 'HANDOFF',
  'screens for': 'SCREEN',
  shoots: 'ARROW_DOTTED',
  rebounds: 'ARROW_SOLID',
};

export function getPlayerIndex(
  { tokens }: Pick<SceneState, 'tokens'>,
  player: ScriptPlayer,
): number {
  const symbol = player === 'coach' ? 'C' : String(player);
  const index = tokens.findIndex((token) => getTokenSymbol(token) === symbol);
  if (index === -1) throw new RangeError(`player ${player} is not in the script's players`);
  return index;
}

function getDragEnd(script: ActionScript, state: SceneState): Point {
  const { format, positions, possessions } = state;
  const [, verb, object, details] = script;
  if (details?.at) return getCourtPoint(details.at, format);
  switch (verb) {
    case 'cuts to':
    case 'dribbles to':
      return getCourtPoint(object, format);
    case 'shoots':
      return getBasket('RIGHT', format);
    case 'rebounds':
      return getItem(
        positions,
        possessions.findLast(({ holderIndex }) => holderIndex === null)?.ballIndex ?? -1,
      );
    default:
      return getItem(positions, getPlayerIndex(state, object));
  }
}

/** Appends the action that the Board makes of the drag that `script` describes. */
export function addScriptedAction(play: Play, sceneIndex: number, script: ActionScript): Play {
  const { format } = play;
  const [player, verb, object, { via = [], timing = 'AUTO' } = {}] = script;
  const state = getResolvedScene(play, sceneIndex).end;
  const tokenIndex = getPlayerIndex(state, player);
  const actor = { tokenIndex, point: getItem(state.positions, tokenIndex) };
  const stroke = [
    actor.point,
    ...via.map((position) => getCourtPoint(position, format)),
    getDragEnd(script, state),
  ];
  const view = createCourtView({ format, courtSide: 'FULL' });
  const newDrawings = readDrag(
    { state, view, actor, stroke },
    ARROW_TYPES[verb],
    DEFAULT_DRAWING_STYLE,
  );

  const drawingId = getItem(newDrawings, 0).id;
  const drawings = [...getItem(play.scenes, sceneIndex).drawings, ...newDrawings];
  const drawnPlay = setActionTiming(
    updateScene(play, sceneIndex, { drawings }),
    sceneIndex,
    drawingId,
    timing,
  );
  if (verb !== 'screens for') return drawnPlay;
  const target = getItem(state.tokens, getPlayerIndex(state, object));
  return setScreenTarget(drawnPlay, sceneIndex, drawingId, target.id);
}
