import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import type { Fields } from '../../store/mutations';
import { selectProject } from '../../store/projects/projectSelectors';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';
import { ReminderRow } from '../reminders/ReminderRow';

export type EventValues = Required<Omit<Fields<'event'>, 'deletedAt'>>;

export interface EventValuesProps {
  values: EventValues;
  /** The reminder and the project stay editable, because only this app stores them. */
  isReadOnly: boolean;
  onChange: (fields: Partial<EventValues>) => void;
}

export function EventOptionsCard({ values, isReadOnly, onChange }: EventValuesProps): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const project = useSelector(state => selectProject(state, values.projectId));

  const pickAvailability = (): Promise<void> =>
    openSheet(
      <OptionSheet
        title={t('events.showAs')}
        options={[
          { value: true, label: t('events.busyOption') },
          { value: false, label: t('events.freeOption') },
        ]}
        value={values.isBusy}
        onSelect={isBusy => onChange({ isBusy })}
      />,
    );
  const pickProject = (): Promise<void> =>
    openSheet(
      <ProjectPickerSheet
        isOwnOnly
        projectId={project?.id ?? null}
        noProjectLabel={t('events.noProject')}
        onSelect={projectId => onChange({ projectId })}
      />,
    );

  return (
    <RowCard>
      <ReminderRow
        start={values.start}
        reminderMin={values.reminderMin}
        onChange={reminderMin => onChange({ reminderMin })}
      />
      <FormRow
        icon="briefcase-outline"
        label={t('events.showAs')}
        value={t(values.isBusy ? 'events.busy' : 'events.free')}
        onPress={isReadOnly ? undefined : pickAvailability}
      />
      <FormRow
        icon="folder-outline"
        label={t('tasks.project')}
        value={project ? project.title || t('common.untitled') : t('events.noProject')}
        onPress={pickProject}
      />
    </RowCard>
  );
}
