import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { useTabHeaderActions } from '../../hooks/useTabHeaderActions';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useToday } from '../../utils/useNow';
import { SyncedList } from '../sync/SyncedList';
import { useEmptyItem } from './useEmptyItem';
import { useScheduleItems } from './useScheduleItems';
import { useTaskSections } from './useTaskSections';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { settingsAction, searchAction } = useTabHeaderActions();
  const today = useToday();
  const { overdueItems, dueItems, doneItems } = useTaskSections();
  const scheduleItems = useScheduleItems(today);
  const emptyItem = useEmptyItem(today, doneItems.length > 0);
  const openItems = [...overdueItems, ...scheduleItems, ...dueItems];

  return (
    <Screen
      title={t('today.title')}
      subtitle={formatLongDate(today)}
      leading={settingsAction}
      actions={[searchAction]}
    >
      <SyncedList items={[...(openItems.length > 0 ? openItems : [emptyItem]), ...doneItems]} />
    </Screen>
  );
}
