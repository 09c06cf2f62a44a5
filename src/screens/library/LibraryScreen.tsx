import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { useSectionItems } from '../../components/screen/useSectionItems';
import { useTabHeaderActions } from '../../hooks/useTabHeaderActions';
import { useLibraryNotesSection } from '../notes/noteSections';
import { SyncedList } from '../sync/SyncedList';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { settingsAction, searchAction } = useTabHeaderActions();
  const notesSection = useLibraryNotesSection();
  const items = useSectionItems([notesSection]);
  return (
    <Screen title={t('library.title')} leading={settingsAction} actions={[searchAction]}>
      <SyncedList items={items} />
    </Screen>
  );
}
