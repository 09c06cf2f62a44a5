import { useUsage } from '../../hooks/useUsage';

/** The transcription minutes that are left this month, or undefined before the first sync. */
export function useRemainingMinutes(): number | undefined {
  const usage = useUsage();
  return usage && Math.max(usage.limits.transcriptionMinutes - usage.transcriptionMinutes, 0);
}
