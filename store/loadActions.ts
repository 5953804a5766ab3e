import { createAction } from '@reduxjs/toolkit';

import type { DeviceState } from '@/domain/schemas/deviceState';
import type { Library } from '@/domain/schemas/library';

/** Replaces the whole library with what storage holds: at launch and after a restore. */
export const libraryLoaded = createAction<Library>('library/loaded');

/** Carries the parts of the device state that storage holds, at launch. */
export const deviceStateLoaded = createAction<Partial<DeviceState>>('deviceState/loaded');
