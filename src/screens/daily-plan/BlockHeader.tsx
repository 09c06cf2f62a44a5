import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectRole } from '../../store/access';
import { selectTask } from '../../store/tasks/taskSelectors';
import { TaskCheckRing } from '../tasks/TaskCheckRing';

/** The title of a block's task, with the ring that completes it. */
export function BlockHeader({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const task = useSelector(state => selectTask(state, taskId));
  const canEdit = useSelector(state => task !== undefined && selectRole(state, task) !== 'viewer');
  return (
    <SheetHeader
      title={task?.title || t('common.untitled')}
      leading={task && <TaskCheckRing task={task} canEdit={canEdit} />}
    />
  );
}
