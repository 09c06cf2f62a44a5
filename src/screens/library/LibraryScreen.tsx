import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { useSectionItems } from '../../components/screen/useSectionItems';
import { useTabHeaderActions } from '../../hooks/useTabHeaderActions';
import { useLibraryKnowledgeSection } from '../knowledge/knowledgeSections';
import { useLibraryNotesSection } from '../notes/noteSections';
import { useRecordingsSection } from '../recordings/useRecordingsSection';
import { SyncedList } from '../sync/SyncedList';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { settingsAction, searchAction } = useTabHeaderActions();
  const knowledgeSection = useLibraryKnowledgeSection();
  const notesSection = useLibraryNotesSection();
  const recordingsSection = useRecordingsSection();
  const items = useSectionItems([knowledgeSection, notesSection, recordingsSection]);
  return (
    <Screen title={t('library.title')} leading={settingsAction} actions={[searchAction]}>
      <SyncedList items={items} />
    </Screen>
  );
}
