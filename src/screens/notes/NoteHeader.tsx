import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { ViewOnlyBadge } from '../../components/ViewOnlyBadge';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectHasUnreviewedVersion } from '../../store/notes/noteSelectors';
import { SyncStatus } from '../sync/SyncStatus';
import type { NoteEditor } from './editor/NoteEditor';
import { NoteStatusLine } from './NoteStatusLine';
import { useOpenVersions } from './NoteVersionsSheet';

interface NoteHeaderProps {
  editor: NoteEditor;
  projectId: string | null;
  canEdit: boolean;
  isNew: boolean;
}

/** The top of a note: its title, where it is kept, and a notice about an overridden version. */
export function NoteHeader({ editor, projectId, canEdit, isNew }: NoteHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { noteId } = editor.draft;
  const title = useStore(editor.draft.state, state => state.title);
  const hasUnreviewedVersion = useSelector(state => selectHasUnreviewedVersion(state, noteId));
  const openVersions = useOpenVersions(editor.draft);

  return (
    <View style={styles.header}>
      <SyncStatus />
      {canEdit ? (
        <TextField
          multiline
          label={t('notes.titleLabel')}
          variant="pageTitle"
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={isNew}
          returnKeyType="next"
          submitBehavior="submit"
          value={title}
          onChangeText={text => editor.changeTitle(text)}
          onFocus={() => editor.setActiveBlock(undefined)}
          onSubmitEditing={() => editor.focusStart()}
        />
      ) : (
        <>
          <ViewOnlyBadge />
          <Text selectable role="heading" variant="pageTitle">
            {title || t('common.untitled')}
          </Text>
        </>
      )}
      <NoteStatusLine noteId={noteId} projectId={projectId} canEdit={canEdit} />
      {canEdit && hasUnreviewedVersion && (
        <Notice
          hue="amber"
          icon="history"
          message={t('notes.conflictNotice')}
          action={{ label: t('notes.reviewVersion'), onPress: openVersions }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 8, paddingTop: 4, paddingBottom: 10 } });
