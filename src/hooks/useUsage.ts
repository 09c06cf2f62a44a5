import type { Usage } from '../api/types';
import { useSelector } from '../context/WorkspaceProvider';
import { getCurrentUsage } from '../domain/usage';
import { selectUsage } from '../store/account';
import { useNow } from '../utils/useNow';

/** This month's usage, or undefined before the first sync. */
export function useUsage(): Usage | undefined {
  const now = useNow();
  const usage = useSelector(selectUsage);
  return usage && getCurrentUsage(usage, now);
}
