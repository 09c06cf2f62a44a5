import { useTranslation } from 'react-i18next';
import type { KnowledgeItem } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { autosaveItemTitle } from '../../store/knowledge/knowledgeActions';
import { selectItem } from '../../store/knowledge/knowledgeSelectors';
import { LinkItemsSheet } from './sheets/LinkItemsSheet';
import { RenameSheet } from './sheets/RenameSheet';

/** A note item has no name of its own, and deleting it keeps the note. */
export function useItemActions(item: KnowledgeItem): {
  editActions: Action[];
  deleteAction: Action;
} {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const deleteRecord = useDeleteRecord();
  const isNote = item.type === 'note';

  const renameAction: Action = {
    icon: 'pencil-outline',
    label: t('knowledge.rename'),
    onPress: () =>
      openSheet(
        <RenameSheet
          selectName={state => selectItem(state, item.id)?.title}
          onSave={title => autosaveItemTitle(store, item.id, title)}
        />,
      ),
  };
  const linkAction: Action = {
    icon: 'link-variant',
    label: t('knowledge.linkItems'),
    onPress: () => openSheet(<LinkItemsSheet item={item} />),
  };
  return {
    editActions: isNote ? [linkAction] : [renameAction, linkAction],
    deleteAction: {
      icon: isNote ? 'minus-circle-outline' : 'trash-can-outline',
      label: t(isNote ? 'knowledge.removeNote' : 'common.delete'),
      isDestructive: true,
      onPress: () =>
        deleteRecord('knowledgeItem', item.id, isNote ? t('knowledge.noteRemoved') : undefined),
    },
  };
}
