// SCAFFOLD
export function createNativeAudioRecorder(): object {
  return {};
}
