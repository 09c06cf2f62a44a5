// SCAFFOLD
export function createBrowserShareSheet(): object {
  return {};
}
