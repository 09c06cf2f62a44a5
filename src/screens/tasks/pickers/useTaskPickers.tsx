import { useTranslation } from 'react-i18next';
import type { Task } from '../../../api/types';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../../components/sheet/sheetContexts';
import { toDateString } from '../../../domain/dates';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { ProjectPickerSheet } from '../../projects/ProjectPickerSheet';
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
const ESTIMATES_MIN = [5, 15, 30, 45, 60, 90, 120, 180, 240, 480];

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
  const { formatDuration } = useFormatters();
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
      const firstDate = dueDate ?? toDateString(new Date());
      return openSheet(
        <RepeatSheet
          initialRule={repeatRule}
          dueDate={firstDate}
          onChange={rule =>
            onChange({ repeatRule: rule, dueDate: rule ? firstDate : dueDate, dueTime })
          }
        />,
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

    pickEstimate: () => {
      const estimates = [
        ...new Set([...ESTIMATES_MIN, ...(estimateMin ? [estimateMin] : [])]),
      ].sort((left, right) => left - right);
      const options = [
        { value: null, label: t('tasks.noEstimate') },
        ...estimates.map(value => ({ value, label: formatDuration(value) })),
      ];
      return openSheet(
        <OptionSheet
          title={labels.estimate ?? t('tasks.estimate')}
          options={options}
          value={estimateMin}
          onSelect={value => onChange({ estimateMin: value })}
        />,
      );
    },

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
