// SCAFFOLD
export function createNativeShareSheet(): object {
  return {};
}
