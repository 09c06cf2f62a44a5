import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DELETED_RECORD_RETENTION_DAYS } from '../../../server/src/domain/limits';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import {
  type DeletedRecord,
  type RestorableType,
  restoreRecord,
  selectDeletedRecords,
} from '../../store/deletion';
import { useClockValue } from '../../utils/useNow';
import { BASE_ICON } from '../knowledge/baseIcons';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { PurgeButton } from './PurgeButton';

const TYPE_ICONS: Record<RestorableType, IconName> = {
  project: 'folder-outline',
  task: 'check-circle-outline',
  note: 'note-text-outline',
  event: 'calendar-blank-outline',
  knowledgeBase: BASE_ICON,
  knowledgeItem: 'file-document-outline',
  bookingLink: 'link-variant',
  recording: 'microphone-outline',
  agent: 'robot-outline',
};

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useSelector(selectDeletedRecords).map(record => ({
    key: record.id,
    element: <DeletedRecordRow record={record} />,
  }));
  const emptyItem = buildEmptyItem({
    icon: 'trash-can-outline',
    title: t('projects.deletedEmptyTitle'),
    message: t('projects.deletedHint'),
  });
  return (
    <Screen
      title={t('projects.deleted')}
      footer={items.length > 0 && <PurgeButton label={t('settings.purge.action')} />}
    >
      <SyncedList items={items.length > 0 ? items : [emptyItem]} />
    </Screen>
  );
}

function DeletedRecordRow({
  record: { entityType, id, title, deletedAt },
}: {
  record: DeletedRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const showToast = useShowToast();
  const remainingDayCount = useClockValue(now =>
    Math.max(DELETED_RECORD_RETENTION_DAYS - differenceInDays(now, new Date(deletedAt)), 0),
  );
  const handleRestore = (): void => {
    restoreRecord(store, entityType, id);
    showToast({ message: t('projects.restored') });
  };
  return (
    <ListRow
      leading={<IconTile icon={TYPE_ICONS[entityType]} hue="gray" />}
      title={title || t('common.untitled')}
      meta={[
        { text: t(`sync.types.${entityType}`) },
        { text: t('projects.daysLeft', { count: remainingDayCount }) },
      ]}
      control={
        <Button
          label={t('projects.restore')}
          size="small"
          variant="secondary"
          onPress={handleRestore}
        />
      }
    />
  );
}
