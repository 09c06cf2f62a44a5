export type HapticKind = 'success' | 'selection' | 'impact';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}
