// SCAFFOLD
export function createNativeFilePicker(): object {
  return {};
}
