// SCAFFOLD
export function createNativePushService(): object {
  return {};
}
