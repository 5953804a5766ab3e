import { DEVICE_RECORD_NAMES } from '@/domain/schemas/deviceState';
import { RECORD_KINDS } from '@/domain/schemas/library';
import { writeActiveGeneration } from '@/services/storage/generation';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import {
  findRecordChanges,
  writeRecordChanges,
  type RecordChanges,
} from '@/services/storage/recordChanges';
import type { StoredData } from '@/services/storage/recordFormat';
import type { AppThunk } from '@/store/store';

const SAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 5000;
const STORED_SLICE_NAMES = [...RECORD_KINDS, ...DEVICE_RECORD_NAMES];

interface AutosaveOptions {
  storage: KeyValueStorage;
  getState: () => StoredData;
  onSaveFinished: (isSaved: boolean) => void;
}

/** Storage holds `state`, apart from `unsavedChanges`. */
interface Baseline {
  generation: number;
  state: StoredData;
  /** The changes of a failed write. Any of them may be stored, so a retry writes them all. */
  unsavedChanges: RecordChanges;
}

/** Writes the records that change in the store. It writes nothing before `resetBaseline`. */
export class Autosave {
  private baseline: Baseline | null = null;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();
  private hasWriteFailed = false;

  constructor(private readonly options: AutosaveOptions) {}

  /** Declares that storage holds `state` in `generation`. */
  resetBaseline(generation: number, state: StoredData): void {
    this.cancelTimer();
    this.baseline = { generation, state, unsavedChanges: new Map() };
  }

  /** Later changes do not restart the timer, so continuous editing cannot postpone a save. */
  scheduleSave(): void {
    const { baseline } = this;
    if (!baseline) return;
    const state = this.options.getState();
    if (STORED_SLICE_NAMES.some((name) => state[name] !== baseline.state[name])) {
      this.startTimer(SAVE_DELAY_MS);
    }
  }

  /** Resolves to true once every change made before the call is stored. Never rejects. */
  flushChanges(): Promise<boolean> {
    return this.runExclusive(() => this.writeChanges());
  }

  /** Runs `task` after the queued writes, and holds later writes until it settles. */
  runExclusive<T>(task: () => Promise<T>): Promise<T> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => {
      this.hasWriteFailed = true;
    });
    return result;
  }

  private async writeChanges(): Promise<boolean> {
    const { baseline } = this;
    if (!baseline) return false;
    const { storage, getState, onSaveFinished } = this.options;

    this.cancelTimer();
    const state = getState();
    for (const [key, record] of findRecordChanges(baseline.state, state)) {
      baseline.unsavedChanges.set(key, record);
    }
    baseline.state = state;
    if (baseline.unsavedChanges.size === 0) return true;

    try {
      await writeRecordChanges(storage, baseline.generation, baseline.unsavedChanges);
      // iOS lists its keys in a manifest, which a retry rewrites only if it stores a small value.
      if (this.hasWriteFailed) await writeActiveGeneration(storage, baseline.generation);
      this.hasWriteFailed = false;
      baseline.unsavedChanges.clear();
    } catch (error) {
      this.hasWriteFailed = true;
      console.warn(`Failed to write ${baseline.unsavedChanges.size} record changes`, error);
      this.startTimer(RETRY_DELAY_MS);
    }
    const isSaved = baseline.unsavedChanges.size === 0;
    onSaveFinished(isSaved);
    return isSaved;
  }

  private startTimer(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.flushChanges(), delayMs);
  }

  private cancelTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }
}

/** Writes every unsaved change now. Resolves to false if a write fails; it is then retried. */
export function flushAutosave(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { autosave }) => autosave.flushChanges();
}
