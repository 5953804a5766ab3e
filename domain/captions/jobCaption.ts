import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { isHolder } from '@/domain/actions/sceneState';
import { getItem } from '@/domain/arrays';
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

function getStayInstruction(tokenIndex: number, context: CaptionContext): Instruction {
  const { start } = context.resolved;
  const position = describePosition(locatePoint(getItem(start.positions, tokenIndex), context));
  return {
    phrase: isHolder(start, tokenIndex) ? ['keep', ' the ball', position] : ['stay', position],
    drawingIndices: [],
  };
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
      const joinsPrevious = followsCatch || screens.length > 0;
      instructions.push({
        phrase: getActionPhrase(action, context),
        drawingIndices,
        joinsPrevious,
      });
      followsCatch = false;
    } else if (action.receiverIndex === tokenIndex) {
      if (instructions.length === 0) {
        instructions.push({ ...getStayInstruction(tokenIndex, context), drawingIndices });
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
  if (instructions.length === 0) instructions.push(getStayInstruction(tokenIndex, context));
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
