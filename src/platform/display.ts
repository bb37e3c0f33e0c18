export interface BrightnessService {
  maximize(): Promise<void>;
  /** Returns to the level from before maximize(); otherwise a no-op. */
  restore(): Promise<void>;
}

/** Prevents the display from sleeping. */
export interface WakeLockService {
  acquire(): void;
  release(): void;
}
