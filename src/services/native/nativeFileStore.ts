// SCAFFOLD
export function createNativeFileStore(): object {
  return {};
}
