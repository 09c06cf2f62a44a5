import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ToastProvider';
import { useWorkspace } from '../context/WorkspaceProvider';
import { deleteRecord, type RestorableType, restoreRecord } from '../store/deletion';

/** Returns a function that deletes a record and offers Undo. */
export function useDeleteRecord(): (
  entityType: RestorableType,
  id: string,
  message?: string,
) => void {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const showToast = useShowToast();

  return (entityType, id, message = t('common.deleted')) => {
    deleteRecord(store, entityType, id);
    showToast({
      message,
      actions: [{ label: t('common.undo'), onPress: () => restoreRecord(store, entityType, id) }],
    });
  };
}
