import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { useSelector } from '../../../context/WorkspaceProvider';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { selectProject } from '../../../store/projects/projectSelectors';
import { useDescribePriority } from './useDescribePriority';
import {
  type FieldLabels,
  type FieldName,
  type PickedFields,
  useTaskPickers,
} from './useTaskPickers';

interface FieldChip {
  icon: IconName;
  iconTint?: string;
  /** Without a value, the chip shows the field's name. */
  value?: string;
  openPicker: () => Promise<void>;
}

export interface TaskFieldChipsProps {
  names: FieldName[];
  labels?: FieldLabels;
  isOwnProjectOnly?: boolean;
  /** These chips have a cross that calls `onRemove`. */
  removableNames?: FieldName[];
  onRemove?: (name: FieldName) => void;
  fields: PickedFields;
  onChange: (fields: PickedFields) => void;
  onPickerClosed?: () => void;
}

/** Chips that edit the fields of a task that is not saved yet. The parent lays them out. */
export function TaskFieldChips({
  names,
  labels,
  isOwnProjectOnly,
  removableNames = [],
  onRemove,
  fields,
  onChange,
  onPickerClosed,
}: TaskFieldChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDue, formatDuration, formatRepeatRule } = useFormatters();
  const project = useSelector(state => selectProject(state, fields.projectId));
  const pickers = useTaskPickers(fields, onChange, labels, isOwnProjectOnly);
  const priority = useDescribePriority()(fields.priority ?? 0);

  const chips: Record<FieldName, FieldChip> = {
    due: {
      icon: 'calendar-blank-outline',
      value: formatDue(fields),
      openPicker: pickers.pickSchedule,
    },
    repeat: {
      icon: 'repeat',
      value: fields.repeatRule ? formatRepeatRule(fields.repeatRule) : undefined,
      openPicker: pickers.pickRepeat,
    },
    project: {
      icon: project || labels?.noProject ? 'folder-outline' : 'inbox-outline',
      value: project?.title ?? labels?.noProject ?? t('projects.inbox'),
      openPicker: pickers.pickProject,
    },
    priority: {
      ...priority,
      value: fields.priority ? priority.label : undefined,
      openPicker: pickers.pickPriority,
    },
    estimate: {
      icon: 'timer-outline',
      value: fields.estimateMin ? formatDuration(fields.estimateMin) : undefined,
      openPicker: pickers.pickEstimate,
    },
  };

  return names.map(name => {
    const { icon, iconTint, value, openPicker } = chips[name];
    const fieldLabel = labels?.[name] ?? t(`tasks.${name}`);
    return (
      <Chip
        key={name}
        icon={icon}
        iconTint={iconTint}
        label={value || fieldLabel}
        accessibilityLabel={value ? `${fieldLabel}: ${value}` : fieldLabel}
        onPress={() => openPicker().then(onPickerClosed)}
        onRemove={removableNames.includes(name) ? () => onRemove?.(name) : undefined}
      />
    );
  });
}
