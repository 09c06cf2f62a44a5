import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Note } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { getAccessibilityActionProps, SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useSelector } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { getNotePreview } from '../../domain/notes/blocks';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectProject } from '../../store/projects/projectSelectors';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS } from '../../theme/tokens';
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
  const styles = useStyles();
  const navigation = useWorkspaceNavigation();
  const { haptics } = useServices();
  const openSheet = useOpenSheet();
  const isOwner = useSelector(state => note.ownerId === state.userId);
  const { moveAction, deleteAction } = useNoteOwnerActions(note.id, note.projectId);
  const actions = isOwner ? [moveAction, deleteAction] : [];
  const title = note.title || t('common.untitled');
  const preview = getNotePreview(note.blocks);

  const openMenu = (): void => {
    haptics.playHaptic('impact');
    openSheet(<MenuSheet title={title} actions={actions} />);
  };

  return (
    <SwipeRow actions={isOwner ? [{ ...deleteAction, label: t('common.delete') }] : []}>
      <View style={styles.inset}>
        <Touchable
          aria-label={title}
          accessibilityHint={preview}
          {...getAccessibilityActionProps(actions)}
          onPress={() => navigation.navigate('Note', { noteId: note.id })}
          onLongPress={isOwner ? openMenu : undefined}
        >
          <Card style={styles.card}>
            <IconTile icon="note-text-outline" hue="amber" />
            <View style={styles.labels}>
              <Text variant="cardTitle" numberOfLines={2}>
                {title}
              </Text>
              {preview !== '' && (
                <Text variant="subtitle" color="mutedText" numberOfLines={2}>
                  {preview}
                </Text>
              )}
              <NoteBadges note={note} isProjectList={isProjectList} />
            </View>
            <View style={styles.chevron}>
              <Icon name="chevron-right" color="mutedText" />
            </View>
          </Card>
        </Touchable>
      </View>
    </SwipeRow>
  );
});

function NoteBadges({ note, isProjectList }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const role = useSelector(state => selectRole(state, note));
  const project = useSelector(state => selectProject(state, note.projectId));
  const checklistItems = note.blocks.filter(block => block.type === 'checklist' && block.text);
  const checkedCount = checklistItems.filter(block => block.checked).length;
  return (
    <View style={useStyles().badges}>
      <Badge label={formatDay(toDateString(new Date(note.updatedAt)))} />
      {checklistItems.length > 0 && (
        <Badge icon="format-list-checks" label={`${checkedCount}/${checklistItems.length}`} />
      )}
      {!isProjectList && project && (
        <Badge icon="folder-outline" label={project.title || t('common.untitled')} />
      )}
      {!isProjectList && role !== 'owner' && (
        <Badge icon="account-multiple-outline" label={t(`projects.roles.${role}`)} />
      )}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  inset: { paddingHorizontal: GUTTERS.card, paddingVertical: 6, backgroundColor: palette.canvas },
  card: { flexDirection: 'row', gap: 12 },
  labels: { flex: 1, gap: 3 },
  chevron: { marginTop: 10, marginLeft: -8, marginRight: -4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6, marginRight: -24 },
}));
