import { nativeDevice } from '@/services/device/nativeDevice';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag = 'default') => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag = 'default') => mockActiveTags.delete(tag),
}));

it('keeps the screen awake for one screen after another has released it', () => {
  nativeDevice.keepScreenAwake();
  const releaseScreen = nativeDevice.keepScreenAwake();

  releaseScreen();

  expect(mockActiveTags.size).toBe(1);
});
