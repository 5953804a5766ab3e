import type { Device } from '@/services/services';

export class FakeDevice implements Device {
  hapticCount = 0;
  regionCode: string | null = 'GB';
  private keepAwakeCount = 0;

  get isScreenKeptAwake(): boolean {
    return this.keepAwakeCount > 0;
  }

  readonly playLightHaptic = (): void => {
    this.hapticCount += 1;
  };

  readonly getRegionCode = (): string | null => this.regionCode;

  readonly keepScreenAwake = (): (() => void) => {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  };
}
