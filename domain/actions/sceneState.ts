import type { PlayContent, Point, Token } from '@/domain/schemas/play';

// Every index in this directory is a token index, unless its name says otherwise.

export interface Possession {
  ballIndex: number;
  /** Null for a loose ball. */
  holderIndex: number | null;
}

/** A player who has set a screen or handed off, and whose teammate has not yet run past. */
export interface PendingScreen {
  screenerIndex: number;
  /** Null if the screen is for whichever teammate passes it first. */
  targetIndex: number | null;
  isHandoff: boolean;
  /** Null if the screen was set in the previous scene. */
  drawingIndex: number | null;
}

/** The court at one point in a scene's list of actions. */
export interface SceneState extends Pick<PlayContent, 'format' | 'defence'> {
  tokens: readonly Token[];
  positions: Point[];
  /** One for each ball. The ball that changed hands last comes last. */
  possessions: Possession[];
  assignments: Token['assignment'][];
  pendingScreens: PendingScreen[];
}

export function getTokenPosition(token: Pick<Token, 'x' | 'y'>): Point {
  return [token.x, token.y];
}

export function findTokenIndex(tokens: readonly Token[], tokenId: string | null): number | null {
  const index = tokenId === null ? -1 : tokens.findIndex(({ id }) => id === tokenId);
  return index === -1 ? null : index;
}

/** Returns true for a token that can run, pass and catch. */
export function canAct({ kind }: Pick<Token, 'kind'>): boolean {
  return kind !== 'BALL' && kind !== 'CONE';
}

/** A coach is on the attackers' side. */
export function areTeammates(first: Token, second: Token): boolean {
  return (
    first.id !== second.id &&
    canAct(first) &&
    canAct(second) &&
    (first.kind === 'DEFENCE') === (second.kind === 'DEFENCE')
  );
}

/** Returns the state that a scene's stored `tokens` describe. */
export function createSceneState(
  { format, defence }: Pick<PlayContent, 'format' | 'defence'>,
  tokens: readonly Token[],
  pendingScreens: PendingScreen[] = [],
): SceneState {
  const possessions: Possession[] = [];
  tokens.forEach(({ kind, holderId }, ballIndex) => {
    if (kind === 'BALL') {
      possessions.push({ ballIndex, holderIndex: findTokenIndex(tokens, holderId) });
    }
  });
  return {
    format,
    defence,
    tokens,
    positions: tokens.map(getTokenPosition),
    possessions,
    assignments: tokens.map((token) => token.assignment),
    pendingScreens,
  };
}

/** Returns the balls that a player holds, starting with the one that they have held longest. */
export function listHeldBalls(state: SceneState, playerIndex: number): number[] {
  return state.possessions
    .filter(({ holderIndex }) => holderIndex === playerIndex)
    .map(({ ballIndex }) => ballIndex);
}

export function isHolder(state: SceneState, playerIndex: number): boolean {
  return state.possessions.some(({ holderIndex }) => holderIndex === playerIndex);
}

/** Returns null for a loose ball, and for a token that is not a ball. */
export function findHolder(state: SceneState, tokenIndex: number): number | null {
  return state.possessions.find(({ ballIndex }) => ballIndex === tokenIndex)?.holderIndex ?? null;
}

export function isLooseBall(state: SceneState, tokenIndex: number): boolean {
  return state.tokens[tokenIndex]?.kind === 'BALL' && findHolder(state, tokenIndex) === null;
}
