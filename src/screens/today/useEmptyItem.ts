import { useTranslation } from 'react-i18next';
import type { ListItem } from '../../components/screen/ScreenList';
import { useCaptureAction } from '../capture/useCaptureAction';
import { useProjectPlanAction } from '../project-plan/useProjectPlanAction';
import { buildEmptyItem } from '../sync/SyncedList';

export function useEmptyItem(
  today: string,
  { hasDoneTasks, isCompact }: { hasDoneTasks: boolean; isCompact: boolean },
): ListItem {
  const { t } = useTranslation();
  const planAction = useProjectPlanAction();
  const addAction = { ...useCaptureAction({ dueDate: today }), label: t('tasks.add') };
  return buildEmptyItem(
    hasDoneTasks
      ? {
          icon: 'check-all',
          title: t('today.allDoneTitle'),
          message: t('today.allDoneMessage'),
          isCompact: true,
        }
      : {
          icon: 'white-balance-sunny',
          title: t('today.emptyTitle'),
          message: t('today.emptyMessage'),
          isCompact,
          actions: planAction ? [addAction, planAction] : [addAction],
        },
  );
}
