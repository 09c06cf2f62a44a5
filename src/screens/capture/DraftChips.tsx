import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_EVENT_DURATION_MIN } from '../../../server/src/domain/event-defaults';
import { Chip, ChipRow } from '../../components/Chip';
import { useSelector } from '../../context/WorkspaceProvider';
import {
  DRAFT_TYPES,
  type DraftFields,
  type DraftType,
  FIELD_NAMES_BY_TYPE,
} from '../../domain/capture/drafts';
import { selectDraftProjectId } from '../../store/captures/captureSelectors';
import { useToday } from '../../utils/useNow';
import { TaskFieldChips, type TaskFieldChipsProps } from '../tasks/pickers/TaskFieldChips';

interface DraftFieldChipsProps extends Pick<
  TaskFieldChipsProps,
  'removableNames' | 'onRemove' | 'onPickerClosed'
> {
  draft: DraftFields;
  onChange: (changes: Partial<DraftFields>) => void;
}

export function DraftTypeChips({
  selectedType,
  onSelect,
}: {
  selectedType: DraftType;
  onSelect: (type: DraftType) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {DRAFT_TYPES.map(type => (
        <Chip
          key={type}
          role="radio"
          label={t(`capture.types.${type}`)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  );
}

/** The fields of the draft's type. A repeat or an estimate has a chip only once it is set. */
export function DraftFieldChips({ draft, ...chipProps }: DraftFieldChipsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const projectId = useSelector(state => selectDraftProjectId(state, draft));
  const isEvent = draft.type === 'event';
  const defaultDurationMin = draft.dueTime === null ? null : DEFAULT_EVENT_DURATION_MIN;
  const fields = isEvent
    ? {
        ...draft,
        dueDate: draft.dueDate ?? today,
        estimateMin: draft.estimateMin ?? defaultDurationMin,
      }
    : draft;
  const names = FIELD_NAMES_BY_TYPE[draft.type]
    .filter(name => name !== 'repeat' || fields.repeatRule !== null)
    .filter(name => name !== 'estimate' || fields.estimateMin !== null);
  const labels = {
    task: {},
    event: {
      due: t('capture.start'),
      estimate: t('capture.duration'),
      noProject: t('events.noProject'),
    },
    note: { noProject: t('notes.noProject') },
  }[draft.type];
  return (
    <TaskFieldChips
      {...chipProps}
      names={names}
      fields={{ ...fields, projectId }}
      labels={labels}
      isOwnProjectOnly={isEvent}
    />
  );
}
