import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { AddRow } from '../../components/AddRow';
import type { Action } from '../../components/IconButton';
import type { ListItem } from '../../components/screen/ScreenList';
import type { ListSection } from '../../components/screen/useSectionItems';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import {
  type AttachmentTarget,
  selectAttachedBases,
} from '../../store/knowledge/attachmentSelectors';
import { createBase, setBaseAttached } from '../../store/knowledge/knowledgeActions';
import { selectBases } from '../../store/knowledge/knowledgeSelectors';
import { buildEmptyItem } from '../sync/SyncedList';
import { BaseCard } from './BaseCard';
import { BASE_ICON } from './baseIcons';
import { AttachBasesSheet } from './sheets/AttachBasesSheet';
import { SingleFieldSheet } from './sheets/SingleFieldSheet';

export function useLibraryKnowledgeSection(): ListSection {
  const { t } = useTranslation();
  const bases = useSelector(selectBases);
  const createAction = useCreateBaseAction();

  const emptyItem = buildEmptyItem({
    icon: BASE_ICON,
    title: t('knowledge.emptyTitle'),
    message: t('knowledge.emptyMessage'),
    actions: [createAction],
  });
  const cardItems = bases.map(base => ({ key: base.id, element: <BaseCard base={base} /> }));
  return {
    key: 'knowledge',
    label: t('knowledge.title'),
    count: bases.length,
    items: bases.length > 0 ? [buildAddItem(createAction), ...cardItems] : [emptyItem],
  };
}

/** The bases that are attached to a project or an agent. */
export function useAttachedBasesSection(target: AttachmentTarget): ListSection {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const bases = useSelector(state => selectAttachedBases(state, target));
  const hasAnyBase = useSelector(state => selectBases(state).length > 0);
  const createAction = useCreateBaseAction(target);
  const attachAction: Action = {
    icon: 'paperclip',
    label: t('knowledge.attachBase'),
    onPress: () => openSheet(<AttachBasesSheet target={target} />),
  };
  const buildDetachAction = (baseId: string): Action => ({
    icon: 'link-variant-off',
    label: t('knowledge.detach'),
    onPress() {
      setBaseAttached(store, baseId, target, false);
      showToast({
        message: t('knowledge.detached'),
        actions: [
          { label: t('common.undo'), onPress: () => setBaseAttached(store, baseId, target, true) },
        ],
      });
    },
  });

  const emptyItem = buildEmptyItem({
    icon: BASE_ICON,
    title: t('knowledge.noAttachedTitle'),
    message: t('knowledge.noAttachedMessage'),
    actions: hasAnyBase ? [attachAction, createAction] : [createAction],
    isCompact: true,
  });
  const cardItems = bases.map(base => ({
    key: base.id,
    element: <BaseCard base={base} detachAction={buildDetachAction(base.id)} />,
  }));
  return {
    key: 'knowledge',
    label: t('knowledge.title'),
    count: bases.length,
    items: bases.length > 0 ? [buildAddItem(attachAction), ...cardItems] : [emptyItem],
  };
}

/** Asks for a name, creates the base, attaches it to `target` and opens it. */
function useCreateBaseAction(target?: AttachmentTarget): Action {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const createAndOpenBase = (name: string): void => {
    const baseId = createBase(store, name);
    if (target) {
      setBaseAttached(store, baseId, target, true);
    }
    navigation.navigate('KnowledgeBase', { baseId });
  };
  return {
    icon: 'plus',
    label: t('knowledge.newBase'),
    onPress: () =>
      openSheet(
        <SingleFieldSheet
          draftKey="knowledgeBaseNameDraft"
          title={t('knowledge.newBase')}
          field={{
            label: t('knowledge.name'),
            placeholder: t('knowledge.namePlaceholder'),
            maxLength: MAX_TITLE_LENGTH,
          }}
          parseText={text => text.trim() || null}
          invalidMessage={t('knowledge.nameRequired')}
          submitLabel={t('knowledge.create')}
          onSubmit={createAndOpenBase}
        />,
      ),
  };
}

function buildAddItem({ label, onPress }: Action): ListItem {
  return { key: 'add-base', element: <AddRow label={label} onPress={onPress} /> };
}
