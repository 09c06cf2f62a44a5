import type { HapticKind, Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  playHaptic(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}
