import { useDeviceSync } from '../hooks/useDeviceSync';
import { useGoogleCalendarPull } from '../screens/google/useGoogleCalendarPull';
import { useReminders } from '../screens/reminders/useReminders';
import { useLanguagePrompt } from '../screens/sign-in/useLanguagePrompt';

/** Runs the work that belongs to no screen for as long as a user is signed in. */
export function WorkspaceEffects(): null {
  useDeviceSync();
  useLanguagePrompt();
  useReminders();
  useGoogleCalendarPull();
  return null;
}
