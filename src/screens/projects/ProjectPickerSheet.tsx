import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { InlineAddRow } from '../../components/InlineAddRow';
import type { Option } from '../../components/OptionList';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { createProject } from '../../store/projects/projectActions';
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
  const { store } = useWorkspace();
  const closeSheet = useCloseSheet();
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

  // A name left in the field is added when the sheet closes, and must not replace the user's selection.
  const hasSelected = useRef(false);
  const selectOnce = (selectedId: string | null): void => {
    if (!hasSelected.current) {
      hasSelected.current = true;
      onSelect(selectedId);
    }
  };
  const addProject = (title: string): void => {
    closeSheet();
    selectOnce(createProject(store, { title }));
  };

  return (
    <>
      <OptionSheet
        title={t('tasks.project')}
        options={options}
        value={projectId}
        onSelect={selectOnce}
      />
      <RowCard isMuted>
        <InlineAddRow label={t('projects.new')} onAdd={addProject} />
      </RowCard>
    </>
  );
}
