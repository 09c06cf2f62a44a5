// SCAFFOLD
export function createBrowserAudioRecorder(): object {
  return {};
}
