import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';

export function usePickProject(
  projectId: string | null,
  onSelect: (projectId: string | null) => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return () =>
    openSheet(
      <ProjectPickerSheet
        isOwnOnly
        projectId={projectId}
        noProjectLabel={t('events.noProject')}
        onSelect={onSelect}
      />,
    );
}
