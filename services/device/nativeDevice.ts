import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';

import { createId } from '@/domain/ids';

import type { Device } from '../services';

/** No task depends on a haptic or on the screen staying on, so a failure is only logged. */
function logFailure(error: unknown): void {
  console.warn('A haptic or keep-awake request failed', error);
}

export const nativeDevice: Device = {
  playLightHaptic() {
    impactAsync(ImpactFeedbackStyle.Light).catch(logFailure);
  },
  keepScreenAwake() {
    // With the default tag, closing Huddle would also release the Board beneath it.
    const tag = createId();
    activateKeepAwakeAsync(tag).catch(logFailure);
    return () => {
      deactivateKeepAwake(tag).catch(logFailure);
    };
  },
  getRegionCode() {
    return getLocales()[0].regionCode;
  },
};
