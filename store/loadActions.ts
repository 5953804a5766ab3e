import { createAction, freeze } from '@reduxjs/toolkit';

import type { DeviceState } from '@/domain/schemas/deviceState';
import type { Library } from '@/domain/schemas/library';
import { mapInTimeSlices, type ProgressListener } from '@/domain/timeSlices';

/** Replaces the whole library with what storage holds: at launch and after a restore. */
export const libraryLoaded = createAction<Library>('library/loaded');

/** Call it before `libraryLoaded`, whose reducer would otherwise deep-freeze every play at once. */
export async function freezePlays(library: Library, onProgress: ProgressListener): Promise<void> {
  await mapInTimeSlices(Object.values(library.plays), (play) => freeze(play, true), onProgress);
}

/** Carries the parts of the device state that storage holds. */
export const deviceStateLoaded = createAction<Partial<DeviceState>>('deviceState/loaded');
