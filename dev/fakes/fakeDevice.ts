import type { Device } from '@/services/device/device';

export class FakeDevice implements Device {
  hapticCount = 0;
  isScreenKeptAwake = false;

  readonly playLightHaptic = (): void => {
    this.hapticCount += 1;
  };

  readonly keepScreenAwake = (): (() => void) => {
    this.isScreenKeptAwake = true;
    return () => {
      this.isScreenKeptAwake = false;
    };
  };
}
