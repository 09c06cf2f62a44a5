import { useTranslation } from 'react-i18next';
import { useAiAccess } from '../../hooks/useAiAccess';

/** Returns the check of connection, quota and consent for building or adjusting a plan. */
export function usePlanAccess(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestAiAccess = useAiAccess();
  return () =>
    requestAiAccess({
      categories: ['tasks'],
      message: t('dailyPlan.consentMessage'),
      items: [
        { icon: 'format-list-checks', label: t('dailyPlan.consentTasks') },
        { icon: 'clock-outline', label: t('dailyPlan.consentInstruction') },
      ],
    });
}
