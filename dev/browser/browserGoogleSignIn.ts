// SCAFFOLD
export function createBrowserGoogleSignIn(): object {
  return {};
}
