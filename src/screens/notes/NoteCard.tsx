import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Note } from '../../api/types';
import { type BadgeProps } from '../../components/Badge';
import { RecordCard } from '../../components/RecordCard';
import { SwipeRow } from '../../components/SwipeRow';
import { useSelector } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { getNotePreview } from '../../domain/notes/blocks';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectProject } from '../../store/projects/projectSelectors';
import { useNoteOwnerActions } from './useNoteOwnerActions';

interface NoteCardProps {
  note: Note;
  /** Leaves out the project and the role, which the project's screen already shows. */
  isProjectList: boolean;
}

export const NoteCard = memo(function NoteCardContent({
  note,
  isProjectList,
}: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const isOwner = useSelector(state => note.ownerId === state.userId);
  const { moveAction, deleteAction } = useNoteOwnerActions(note.id, note.projectId);
  const actions = isOwner ? [moveAction, deleteAction] : [];
  const title = note.title || t('common.untitled');
  const badges = useNoteBadges(note, isProjectList);
  const openMenu = useOpenContextMenu(title, actions);

  return (
    <SwipeRow actions={isOwner ? [{ ...deleteAction, label: t('common.delete') }] : []}>
      <RecordCard
        icon="note-text-outline"
        hue="amber"
        title={title}
        badges={badges}
        description={getNotePreview(note.blocks)}
        actions={actions}
        onPress={() => navigation.navigate('Note', { noteId: note.id })}
        onLongPress={isOwner ? openMenu : undefined}
      />
    </SwipeRow>
  );
});

function useNoteBadges(note: Note, isProjectList: boolean): (BadgeProps | false | undefined)[] {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const role = useSelector(state => selectRole(state, note));
  const project = useSelector(state => selectProject(state, note.projectId));
  const checklistItems = note.blocks.filter(block => block.type === 'checklist' && block.text);
  const checkedCount = checklistItems.filter(block => block.checked).length;
  return [
    { label: formatDay(toDateString(new Date(note.updatedAt))) },
    checklistItems.length > 0 && {
      icon: 'format-list-checks',
      label: `${checkedCount}/${checklistItems.length}`,
    },
    !isProjectList &&
      project && { icon: 'folder-outline', label: project.title || t('common.untitled') },
    !isProjectList &&
      role !== 'owner' && { icon: 'account-multiple-outline', label: t(`projects.roles.${role}`) },
  ];
}
