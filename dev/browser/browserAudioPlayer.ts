// SCAFFOLD
export function createBrowserAudioPlayer(): object {
  return {};
}
