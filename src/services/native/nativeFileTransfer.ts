// SCAFFOLD
export function createNativeFileTransfer(): object {
  return {};
}
