import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NOTE_VERSION_RETENTION_DAYS } from '../../../server/src/domain/note-content';
import type { NoteVersion } from '../../api/types';
import { Button } from '../../components/Button';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { toDateString, toTimeString } from '../../domain/dates';
import { findDifferingBlockIds } from '../../domain/notes/blocks';
import { useFormatters } from '../../i18n/LocaleProvider';
import { markVersionsReviewed, restoreNoteVersion } from '../../store/notes/noteActions';
import type { NoteDraft } from '../../store/notes/NoteDraft';
import { selectNote, selectNoteVersions } from '../../store/notes/noteSelectors';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';
import { ReadOnlyBlock } from './editor/BlockRow';

/** A sheet is not virtualized, so a long version shows only the part around its first difference. */
const MAX_PREVIEW_BLOCK_COUNT = 40;
const CONTEXT_BLOCK_COUNT = 3;

/** Returns a function that opens the note's overridden versions. Closing the sheet marks them as reviewed. */
export function useOpenVersions(draft: NoteDraft): () => Promise<void> {
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  return async () => {
    draft.saveNow();
    await openSheet(<NoteVersionsSheet noteId={draft.noteId} />);
    markVersionsReviewed(store, draft.noteId);
  };
}

function NoteVersionsSheet({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation();
  const versions = useSelector(state => selectNoteVersions(state, noteId));
  return (
    <>
      <SheetHeader title={t('notes.versions')} hasDoneButton />
      <Text variant="control" color="secondaryText">
        {t('notes.versionsMessage', { days: NOTE_VERSION_RETENTION_DAYS })}
      </Text>
      {versions.map(version => (
        <VersionCard key={version.id} version={version} />
      ))}
    </>
  );
}

function VersionCard({ version }: { version: NoteVersion }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, formatTime } = useFormatters();
  const { store } = useWorkspace();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const editedAt = new Date(version.editedAt);

  const restoreVersion = (): void => {
    closeSheet();
    restoreNoteVersion(store, version);
    showToast({ message: t('notes.versionRestored') });
  };

  return (
    <View style={styles.card}>
      <View style={styles.cardHeader}>
        <Text variant="section" color="secondaryText" style={styles.editedAt}>
          {`${formatDay(toDateString(editedAt))} ${formatTime(toTimeString(editedAt))}`}
        </Text>
        <Button label={t('notes.restoreVersion')} size="small" onPress={restoreVersion} />
      </View>
      <VersionPreview version={version} />
    </View>
  );
}

function VersionPreview({ version: { noteId, blocks } }: { version: NoteVersion }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const note = useSelector(state => selectNote(state, noteId));
  const differingIds = findDifferingBlockIds(blocks, note?.blocks ?? []);
  const firstDifferingIndex = blocks.findIndex(block => differingIds.has(block.id));
  const isTruncated = blocks.length > MAX_PREVIEW_BLOCK_COUNT;
  const startIndex = isTruncated ? Math.max(firstDifferingIndex - CONTEXT_BLOCK_COUNT, 0) : 0;

  return (
    <>
      {blocks.slice(startIndex, startIndex + MAX_PREVIEW_BLOCK_COUNT).map(block => (
        <View key={block.id}>
          {differingIds.has(block.id) && (
            <View accessible role="img" aria-label={t('notes.differs')} style={styles.marker} />
          )}
          <ReadOnlyBlock block={block} />
        </View>
      ))}
      {isTruncated && (
        <Text variant="subtitle" color="mutedText">
          {t('notes.previewTruncated')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    paddingLeft: 20,
    paddingRight: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.smallCard,
  },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  editedAt: { flex: 1 },
  marker: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: -12,
    width: 4,
    borderRadius: RADII.capsule,
    backgroundColor: palette.hues.amber.accent,
  },
}));
