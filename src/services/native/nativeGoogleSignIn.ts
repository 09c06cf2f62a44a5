// SCAFFOLD
export function createNativeGoogleSignIn(): object {
  return {};
}
