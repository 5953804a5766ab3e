import { expect, it, vi } from 'vitest';

import { nativeDevice } from '@/services/device/nativeDevice';

const activeTags = vi.hoisted(() => new Set<string>());

vi.mock('expo-haptics', () => ({}));
vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag = 'default') => activeTags.add(tag),
  deactivateKeepAwake: async (tag = 'default') => activeTags.delete(tag),
}));

it('keeps the screen awake for one screen after another has released it', () => {
  nativeDevice.keepScreenAwake();
  const releaseScreen = nativeDevice.keepScreenAwake();

  releaseScreen();

  expect(activeTags.size).toBe(1);
});
