export const MAX_UNDO_STEP_COUNT = 100;

/** One edit. Its two revisions share every part that the edit left unchanged. */
export interface UndoStep<Revision> {
  before: Revision;
  after: Revision;
  /** Consecutive edits with the same key, such as the keystrokes of a name, form one step. */
  mergeKey?: string;
}

/** The last step of each stack is the next one to undo or redo. */
export interface UndoHistory<Revision> {
  undoStack: UndoStep<Revision>[];
  redoStack: UndoStep<Revision>[];
}

export function createUndoHistory<Revision>(): UndoHistory<Revision> {
  return { undoStack: [], redoStack: [] };
}

// The functions below mutate `history`, which is a reducer's draft.

/** Adds `step`, drops the oldest step past the limit, and empties the redo stack. */
export function recordStep<Revision>(
  history: UndoHistory<Revision>,
  step: UndoStep<Revision>,
): void {
  const lastStep = history.undoStack.at(-1);
  if (step.mergeKey !== undefined && step.mergeKey === lastStep?.mergeKey) {
    lastStep.after = step.after;
  } else history.undoStack.push(step);
  if (history.undoStack.length > MAX_UNDO_STEP_COUNT) history.undoStack.shift();
  history.redoStack = [];
}

/** Moves the last step to the redo stack. The edited record's slice restores `before`. */
export function undoStep<Revision>(history: UndoHistory<Revision>): void {
  const step = history.undoStack.pop();
  if (step) history.redoStack.push(step);
}

/** Moves the last undone step back to the undo stack. The edited record's slice restores `after`. */
export function redoStep<Revision>(history: UndoHistory<Revision>): void {
  const step = history.redoStack.pop();
  if (step) history.undoStack.push(step);
}
