import { useDeviceSync } from '../hooks/useDeviceSync';
import { useLanguagePrompt } from '../screens/sign-in/useLanguagePrompt';

/** Runs the work that belongs to no screen for as long as a user is signed in. */
export function WorkspaceEffects(): null {
  useDeviceSync();
  useLanguagePrompt();
  return null;
}
