import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { autosaveBase } from '../../store/knowledge/knowledgeActions';
import { selectBase } from '../../store/knowledge/knowledgeSelectors';
import { RenameSheet } from './sheets/RenameSheet';

export function useBaseActions(baseId: string): { renameAction: Action; deleteAction: Action } {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const deleteRecord = useDeleteRecord();
  return {
    renameAction: {
      icon: 'pencil-outline',
      label: t('knowledge.rename'),
      onPress: () =>
        openSheet(
          <RenameSheet
            selectName={state => selectBase(state, baseId)?.name}
            onSave={name => autosaveBase(store, baseId, { name })}
          />,
        ),
    },
    deleteAction: {
      icon: 'trash-can-outline',
      label: t('knowledge.deleteBase'),
      isDestructive: true,
      onPress: () => deleteRecord('knowledgeBase', baseId),
    },
  };
}
