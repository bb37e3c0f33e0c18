export type HapticPattern = 'success' | 'error';

export interface HapticsService {
  trigger(pattern: HapticPattern): void;
}
