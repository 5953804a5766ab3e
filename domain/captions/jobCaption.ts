import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { isHolder } from '@/domain/actions/sceneState';
import { getItem, getLastItem } from '@/domain/arrays';
import type { PlayContent, Token } from '@/domain/schemas/play';

import { getActionPhrase, getRepositionPhrase } from './actionPhrases';
import {
  buildSegments,
  type Caption,
  type Instruction,
  joinPlayers,
  type Phrase,
  type PhrasePart,
} from './caption';
import { type CaptionContext, createCaptionContext } from './captionContext';
import { describePosition, locatePoint } from './courtAreas';
import { listDefenderInstructions } from './defenderInstructions';

function describeScreens(screens: { screenerIndex: number }[]): PhrasePart[] {
  const screeners = joinPlayers(screens.map(({ screenerIndex }) => screenerIndex));
  return screens.length > 1
    ? [' the screens from ', ...screeners]
    : [' ', ...screeners, "'s screen"];
}

function getStayPhrase(tokenIndex: number, context: CaptionContext): Phrase {
  const { start } = context.resolved;
  const location = locatePoint(getItem(start.positions, tokenIndex), context);
  if (!isHolder(start, tokenIndex)) return ['stay', describePosition(location)];
  return [
    'hold',
    ' the ball',
    location.isOutOfBounds ? ' for the inbound' : describePosition(location),
  ];
}

/** A screen with no name of its own does not say where it is set, which the screener must know. */
function getOwnActionPhrase(action: ResolvedAction, context: CaptionContext): Phrase {
  const phrase = getActionPhrase(action, context);
  if (phrase[1] !== ' for ') return phrase;
  return [...phrase, describePosition(locatePoint(getLastItem(action.path), context))];
}

function getCatchPhrase({ type, actorIndex, ballIndex }: ResolvedAction): Phrase {
  if (actorIndex === ballIndex) return ['catch', ' the ball'];
  return type === 'HANDOFF'
    ? ['take', ' the hand-off from ', actorIndex]
    : ['catch', ' from ', actorIndex];
}

/** Returns a player's own actions, the screens that they use and their catches, in order. */
function listActionInstructions(tokenIndex: number, context: CaptionContext): Instruction[] {
  const instructions: Instruction[] = [];
  let followsCatch = false;
  for (const action of context.resolved.actions.filter(({ isBlocked }) => !isBlocked)) {
    const drawingIndices = [action.drawingIndex];
    if (action.actorIndex === tokenIndex) {
      const screens = action.usedScreens.filter(({ isHandoff }) => !isHandoff);
      if (screens.length > 0) {
        instructions.push({ phrase: ['use', ...describeScreens(screens)], drawingIndices });
      }
      const phrase = getOwnActionPhrase(action, context);
      const continuesCut = phrase[0] === 'cut' && instructions.at(-1)?.phrase[0] === 'cut';
      if (continuesCut) phrase[0] = 'continue';
      const joinsPrevious =
        followsCatch || continuesCut || screens.length > 0 || action.type === 'ARROW_DOTTED';
      instructions.push({ phrase, drawingIndices, joinsPrevious });
      followsCatch = false;
    } else if (action.receiverIndex === tokenIndex) {
      if (instructions.length === 0) {
        instructions.push({ phrase: getStayPhrase(tokenIndex, context), drawingIndices });
      }
      instructions.push({ phrase: getCatchPhrase(action), drawingIndices, joinsPrevious: true });
      followsCatch = true;
    }
  }
  return instructions;
}

function listInstructions(tokenIndex: number, context: CaptionContext): Instruction[] {
  const instructions = listActionInstructions(tokenIndex, context);
  const reactions = listDefenderInstructions(tokenIndex, context);
  // An assigned defender who has an arrow follows it for that scene.
  if (reactions.length > 0) return instructions.length > 0 ? instructions : reactions;

  const reposition = getRepositionPhrase(tokenIndex, context);
  if (reposition) return [...instructions, { phrase: reposition, drawingIndices: [] }];
  if (instructions.length === 0) {
    instructions.push({ phrase: getStayPhrase(tokenIndex, context), drawingIndices: [] });
  }
  const unusedScreens = context.resolved.end.pendingScreens.filter(
    ({ targetIndex, isHandoff, drawingIndex }) =>
      targetIndex === tokenIndex &&
      !isHandoff &&
      drawingIndex !== null &&
      !instructions.some(({ drawingIndices }) =>
        drawingIndices.some((index) => index > drawingIndex),
      ),
  );
  if (unusedScreens.length > 0) {
    instructions.push({
      phrase: ['wait', ' for', ...describeScreens(unusedScreens)],
      drawingIndices: unusedScreens.flatMap(({ drawingIndex }) => drawingIndex ?? []),
      joinsPrevious: true,
    });
  }
  return instructions;
}

/** A sentence has at most two instructions, and every second sentence starts with "Then". */
function joinInstructions(instructions: Instruction[], tokens: readonly Token[]): Caption {
  let sentenceIndex = 0;
  let connector = '';
  return instructions.flatMap(({ phrase: [verb, ...rest], drawingIndices }, index) => {
    const opening = connector ? connector + verb : verb.charAt(0).toUpperCase() + verb.slice(1);
    const parts = [opening, ...rest];
    const next = instructions[index + 1];
    if (next?.joinsPrevious && connector !== ' and ') {
      connector = ' and ';
    } else {
      parts.push(next ? '. ' : '.');
      sentenceIndex += 1;
      connector = sentenceIndex % 2 === 1 ? 'Then ' : '';
    }
    return buildSegments(parts, tokens, drawingIndices);
  });
}

/** Gives one player's part in a scene as instructions. */
export function describeJob(
  play: PlayContent,
  sceneIndex: number,
  tokenIndex: number,
  optionId?: string | null,
): Caption {
  const context = createCaptionContext(play, sceneIndex, optionId);
  return joinInstructions(listInstructions(tokenIndex, context), context.resolved.scene.tokens);
}
