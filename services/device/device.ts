export interface Device {
  playLightHaptic(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Returns the ISO 3166-1 alpha-2 code of the region in the device's settings. */
  getRegionCode(): string | null;
}
