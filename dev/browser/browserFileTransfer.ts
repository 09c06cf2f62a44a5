// SCAFFOLD
export function createBrowserFileTransfer(): object {
  return {};
}
