// SCAFFOLD
export function createBrowserFileStore(): object {
  return {};
}
