import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/OptionList';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectWritableProjects } from '../../store/projects/projectSelectors';
import { usePalette } from '../../theme/ThemeProvider';

interface ProjectPickerSheetProps {
  projectId: string | null;
  /** Names the choice of no project. */
  noProjectLabel: string;
  /** For records that a share never covers, such as events. */
  isOwnOnly?: boolean;
  onSelect: (projectId: string | null) => void;
}

export function ProjectPickerSheet({
  projectId,
  noProjectLabel,
  isOwnOnly,
  onSelect,
}: ProjectPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { hues } = usePalette();
  const projects = useSelector(state =>
    selectWritableProjects(state).filter(project => !isOwnOnly || project.ownerId === state.userId),
  );
  const options: Option<string | null>[] = [
    { value: null, label: noProjectLabel, icon: 'inbox-outline' },
    ...projects.map(({ id, title, color }): Option<string> => ({
      value: id,
      label: title || t('common.untitled'),
      icon: 'folder-outline',
      iconTint: hues[color].accent,
    })),
  ];
  return (
    <OptionSheet
      title={t('tasks.project')}
      options={options}
      value={projectId}
      onSelect={onSelect}
    />
  );
}
