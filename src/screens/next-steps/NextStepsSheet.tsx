import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { filterByFreeTime } from '../../domain/planning/nextSteps';
import { FreeTimeChip } from './FreeTimeChip';
import { NoSuggestionText } from './NoSuggestionText';
import { SuggestionList } from './SuggestionList';
import { type FreeTimeChoice, useFreeTime } from './useFreeTime';
import { useRankedTasks } from './useRankedTasks';

const MAX_SUGGESTION_COUNT = 5;

interface NextStepsSheetProps {
  /** Without it, the whole workspace is ranked. */
  projectId?: string;
  initialChoice?: FreeTimeChoice;
}

export function NextStepsSheet({ projectId, initialChoice }: NextStepsSheetProps): ReactNode {
  const { t } = useTranslation();
  const freeTime = useFreeTime(initialChoice);
  const rankedTasks = useRankedTasks().filter(
    ({ task }) => !projectId || task.projectId === projectId,
  );
  const suggestions = filterByFreeTime(rankedTasks, freeTime.freeMin).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  return (
    <>
      <SheetHeader
        title={t(projectId ? 'nextSteps.projectTitle' : 'nextSteps.title')}
        trailing={<FreeTimeChip {...freeTime} />}
      />
      {suggestions.length > 0 ? (
        <SuggestionList suggestions={suggestions} freeMin={freeTime.freeMin} />
      ) : (
        <NoSuggestionText rankedTasks={rankedTasks} />
      )}
    </>
  );
}
