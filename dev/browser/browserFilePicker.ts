// SCAFFOLD
export function createBrowserFilePicker(): object {
  return {};
}
