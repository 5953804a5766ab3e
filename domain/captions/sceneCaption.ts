import { isRunType } from '@/domain/actions/drawingTypes';
import { canAct } from '@/domain/actions/sceneState';
import { getLastItem } from '@/domain/arrays';
import { scheduleActions } from '@/domain/motion/scheduleActions';
import type { PlayContent } from '@/domain/schemas/play';

import { getActionPhrase, getRepositionPhrase } from './actionPhrases';
import {
  buildSegments,
  type Caption,
  conjugatePhrase,
  joinPlayers,
  type Phrase,
  type PhrasePart,
} from './caption';
import { type CaptionContext, createCaptionContext } from './captionContext';

/** An action that starts within this time of the previous one is not told as following it. */
const SIMULTANEOUS_MS = 300;

// These continue a sentence. The first two leave out the subject.
const SAME_ACTOR = ' and';
const RELATIVE = ', who';
const OTHER_ACTOR = ', and ';
const CONJUNCTIONS = [SAME_ACTOR, RELATIVE, OTHER_ACTOR];
const MAX_CLAUSES_PER_SENTENCE = 3;

interface Clause {
  actorIndices: number[];
  phrase: Phrase;
  drawingIndices: number[];
  timeMs: number;
}

/** Players who do the same thing together share a clause: "4 and 5 screen for 2". */
function listClauses(context: CaptionContext): Clause[] {
  const clauses: Clause[] = [];
  let previousEndMs = 0;
  for (const { action, startMs, endMs } of scheduleActions(context.resolved)) {
    const { actorIndex, drawingIndex } = action;
    const phrase = getActionPhrase(action, context);
    const previous = clauses.at(-1);
    if (
      previous?.phrase.join() === phrase.join() &&
      !previous.actorIndices.includes(actorIndex) &&
      previous.actorIndices.join() !== clauses.at(-2)?.actorIndices.join() &&
      startMs < previousEndMs
    ) {
      previous.actorIndices.push(actorIndex);
      previous.actorIndices.sort((first, second) => first - second);
      previous.drawingIndices.push(drawingIndex);
    } else {
      // A hand-off or a rebound happens at the end of its run.
      const timeMs = isRunType(action.type) && action.ballIndex !== null ? endMs : startMs;
      clauses.push({ actorIndices: [actorIndex], phrase, drawingIndices: [drawingIndex], timeMs });
    }
    previousEndMs = endMs;
  }
  context.resolved.scene.tokens.forEach((token, tokenIndex) => {
    const phrase = canAct(token) && !token.assignment && getRepositionPhrase(tokenIndex, context);
    if (phrase) {
      clauses.push({
        actorIndices: [tokenIndex],
        phrase,
        drawingIndices: [],
        timeMs: previousEndMs,
      });
    }
  });
  return clauses;
}

/** `sentence` holds the connector before each clause of the sentence that `previous` is in. */
function getConnector(clause: Clause, previous: Clause, sentence: string[]): string {
  const actors = clause.actorIndices.join();
  const lastPart = getLastItem(previous.phrase);
  const isSameActor = actors === previous.actorIndices.join();
  const involvesPreviousActor =
    isSameActor || previous.actorIndices.some((index) => clause.phrase.includes(index));
  const isSimultaneous =
    !involvesPreviousActor && clause.timeMs < previous.timeMs + SIMULTANEOUS_MS;
  if (sentence.length < MAX_CLAUSES_PER_SENTENCE) {
    if (isSameActor && !sentence.includes(SAME_ACTOR)) return SAME_ACTOR;
    if (actors === String(lastPart) && !sentence.includes(RELATIVE)) return RELATIVE;
    if (isSimultaneous && sentence.length === 1) return OTHER_ACTOR;
  }
  const opener = isSimultaneous ? 'Meanwhile ' : 'Then ';
  if (opener !== sentence[0]) return opener;
  // Two numbers never meet across a full stop.
  const endsWithNumber = /(\d|two|three)$/.test(String(lastPart));
  if (!endsWithNumber) return '';
  return isSimultaneous ? 'And ' : 'Next ';
}

function getClauseParts(
  { actorIndices, phrase }: Clause,
  connector: string,
  previous?: Clause,
): PhrasePart[] {
  // "3 cuts to the top, then to the basket"
  if (connector === SAME_ACTOR && phrase[0] === previous?.phrase[0]) {
    return [', then', ...phrase.slice(1)];
  }
  const predicate = [' ', ...(actorIndices.length > 1 ? phrase : conjugatePhrase(phrase))];
  const hasSubject = connector !== SAME_ACTOR && connector !== RELATIVE;
  return [connector, ...(hasSubject ? joinPlayers(actorIndices) : []), ...predicate];
}

/** Describes a scene's unblocked actions as sentences. Empty if nobody moves. */
export function describeScene(
  play: PlayContent,
  sceneIndex: number,
  optionId?: string | null,
): Caption {
  const context = createCaptionContext(play, sceneIndex, optionId);
  const clauses = listClauses(context);
  let sentence = [''];
  return clauses.flatMap((clause, index) => {
    const parts = getClauseParts(clause, getLastItem(sentence), clauses[index - 1]);
    const next = clauses[index + 1];
    const nextConnector = next ? getConnector(next, clause, sentence) : '';
    if (CONJUNCTIONS.includes(nextConnector)) {
      sentence.push(nextConnector);
    } else {
      parts.push(next ? '. ' : '.');
      sentence = [nextConnector];
    }
    return buildSegments(parts, context.resolved.scene.tokens, clause.drawingIndices);
  });
}
