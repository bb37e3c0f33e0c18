export type HapticPattern = 'success' | 'error' | 'selection';

export interface HapticsService {
  trigger(pattern: HapticPattern): void;
}
