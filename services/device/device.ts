export interface Device {
  playLightHaptic(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
