import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectSaveStatus } from '../../store/notes/noteSelectors';
import { selectProject } from '../../store/projects/projectSelectors';

interface NoteStatusLineProps {
  noteId: string;
  projectId: string | null;
  canEdit: boolean;
}

/** A note's project and save status. A long project title is truncated, so the status stays in view. */
export function NoteStatusLine({ noteId, projectId, canEdit }: NoteStatusLineProps): ReactNode {
  const { t } = useTranslation();
  const project = useSelector(state => selectProject(state, projectId));
  const saveStatus = useSelector(state => selectSaveStatus(state, noteId));
  if (!project && !canEdit) {
    return null;
  }
  return (
    <View style={styles.line}>
      {project && (
        <Text variant="subtitle" color="mutedText" numberOfLines={1} style={styles.project}>
          {project.title || t('common.untitled')}
        </Text>
      )}
      {project && canEdit && (
        <Text aria-hidden variant="subtitle" color="mutedText">
          ·
        </Text>
      )}
      {canEdit && (
        <Text variant="subtitle" color={saveStatus === 'unsaved' ? 'danger' : 'mutedText'}>
          {t(saveStatus === 'new' ? 'notes.new' : `notes.saveStatuses.${saveStatus}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4 },
  project: { flexShrink: 1 },
});
