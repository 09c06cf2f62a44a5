import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { selectProject } from '../../store/projects/projectSelectors';
import { updateTask } from '../../store/tasks/taskActions';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';

/** Returns a function that asks for a project and moves `task` to it. */
export function useMoveTask(task: Task): () => void {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const showToast = useShowToast();

  const setProject = (projectId: string | null): void => updateTask(store, task.id, { projectId });

  // A task belongs to its project's owner, and only the owner can move it out, so there is no Undo.
  const transferTask = async (projectId: string): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('tasks.transferTitle'),
      message: t('tasks.transferMessage'),
      confirmLabel: t('tasks.transfer'),
    });
    if (isConfirmed) {
      setProject(projectId);
      showToast({ message: t('tasks.moved') });
    }
  };

  const moveTask = (projectId: string | null): void => {
    const project = selectProject(store.getState(), projectId);
    if (project && project.ownerId !== task.ownerId) {
      transferTask(project.id);
    } else if (projectId !== task.projectId) {
      setProject(projectId);
      showToast({
        message: t('tasks.moved'),
        actions: [{ label: t('common.undo'), onPress: () => setProject(task.projectId) }],
      });
    }
  };

  return () =>
    openSheet(
      <ProjectPickerSheet
        projectId={task.projectId}
        noProjectLabel={t('projects.inbox')}
        onSelect={moveTask}
      />,
    );
}
