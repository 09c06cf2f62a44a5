import { useTranslation } from 'react-i18next';
import { getFirstDueDate } from '../../../../server/src/domain/repeats';
import type { Task } from '../../../api/types';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../../components/sheet/sheetContexts';
import { toDateString } from '../../../domain/dates';
import { ProjectPickerSheet } from '../../projects/ProjectPickerSheet';
import { EstimateSheet } from './EstimateSheet';
import { RepeatSheet } from './RepeatSheet';
import { ScheduleSheet } from './ScheduleSheet';
import { useDescribePriority } from './useDescribePriority';

export type PickedFields = Partial<
  Pick<Task, 'dueDate' | 'dueTime' | 'repeatRule' | 'priority' | 'estimateMin' | 'projectId'>
>;

export type FieldName = 'due' | 'repeat' | 'project' | 'priority' | 'estimate';

/** Replaces a field's name, or "Inbox" as `noProject`, for a draft that is not a task. */
export type FieldLabels = Partial<Record<FieldName | 'noProject', string>>;

type TaskPickers = Record<
  'pickSchedule' | 'pickRepeat' | 'pickPriority' | 'pickEstimate' | 'pickProject',
  () => Promise<void>
>;

const PRIORITIES = [3, 2, 1, 0];

/** The sheets that edit the fields of a saved task or of a draft. Each promise resolves when its sheet closes. */
export function useTaskPickers(
  fields: PickedFields,
  onChange: (fields: PickedFields) => void,
  labels: FieldLabels = {},
  isOwnProjectOnly = false,
): TaskPickers {
  const {
    dueDate = null,
    dueTime = null,
    repeatRule = null,
    priority = 0,
    estimateMin = null,
    projectId = null,
  } = fields;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const describePriority = useDescribePriority();

  return {
    pickSchedule: () =>
      openSheet(
        <ScheduleSheet
          title={labels.due}
          initialSchedule={{ dueDate, dueTime, repeatRule }}
          onChange={onChange}
        />,
      ),

    pickRepeat: () => {
      const today = toDateString(new Date());
      const changeRule = (rule: string | null): void =>
        onChange({
          repeatRule: rule,
          dueDate: dueDate ?? (rule && getFirstDueDate(rule, today)),
          dueTime,
        });
      return openSheet(
        <RepeatSheet initialRule={repeatRule} dueDate={dueDate ?? today} onChange={changeRule} />,
      );
    },

    pickPriority: () =>
      openSheet(
        <OptionSheet
          title={t('tasks.priority')}
          options={PRIORITIES.map(describePriority)}
          value={priority}
          onSelect={value => onChange({ priority: value })}
        />,
      ),

    pickEstimate: () =>
      openSheet(
        <EstimateSheet
          title={labels.estimate ?? t('tasks.estimate')}
          estimateMin={estimateMin}
          onSelect={value => onChange({ estimateMin: value })}
        />,
      ),

    pickProject: () =>
      openSheet(
        <ProjectPickerSheet
          projectId={projectId}
          noProjectLabel={labels.noProject ?? t('projects.inbox')}
          isOwnOnly={isOwnProjectOnly}
          onSelect={value => onChange({ projectId: value })}
        />,
      ),
  };
}
