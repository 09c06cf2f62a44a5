// SCAFFOLD
export function createNativeAudioPlayer(): object {
  return {};
}
