import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_ESTIMATE_MIN } from '../../../server/src/domain/planning';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import {
  buildInsetItem,
  buildSection,
  type ListItem,
  ScreenList,
} from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import type { PlanEdit } from '../../domain/planning/planEdits';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectUser } from '../../store/account';
import { selectTask } from '../../store/tasks/taskSelectors';
import { PlanTimeline } from './PlanTimeline';
import { useBlockEditor } from './useBlockEditor';
import { usePlannedTasks } from './usePlannedTasks';
import { usePlanTitle } from './usePlanTitle';

const EMPTY_ICONS = {
  day_over: 'weather-night',
  no_free_time: 'calendar-remove-outline',
  no_tasks: 'check-all',
  nothing_fits: 'timer-sand',
} as const;

interface ProposalListProps {
  proposal: Schemas['DailyPlanProposal'];
  onEdit: (edit: PlanEdit) => void;
  onOpenSettings: () => void;
}

/** The proposed timeline or the reason why there is none, then the tasks that did not fit. */
export function ProposalList({ proposal, onEdit, onOpenSettings }: ProposalListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { addBlock, pickTask } = useBlockEditor({ plan: proposal, onEdit });
  const title = usePlanTitle(proposal);
  const hasBlocks = usePlannedTasks(proposal).length > 0;
  const { workdayEnd } = useSelector(selectUser);
  const unscheduledTasks = useSelector(state =>
    proposal.unscheduledTaskIds
      .filter(taskId => !proposal.blocks.some(block => block.taskId === taskId))
      .flatMap(taskId => selectTask(state, taskId) ?? []),
  );

  const reason = proposal.emptyReason ?? 'nothing_fits';
  const addAction = { icon: 'plus', label: t('dailyPlan.addBlock'), onPress: pickTask } as const;
  const settingsAction = { label: t('settings.title'), onPress: onOpenSettings };
  const actionsByReason = {
    day_over: [addAction, settingsAction],
    no_free_time: [addAction],
    no_tasks: [],
    nothing_fits: [addAction],
  };
  const emptyState = (
    <EmptyState
      icon={EMPTY_ICONS[reason]}
      title={t(`dailyPlan.empty.${reason}.title`)}
      message={t(`dailyPlan.empty.${reason}.message`, { time: formatTime(workdayEnd) })}
      isCompact={unscheduledTasks.length > 0}
      actions={actionsByReason[reason]}
    />
  );
  const planItems: ListItem[] = hasBlocks
    ? buildSection('plan', { title }, [
        { key: 'timeline', element: <PlanTimeline plan={proposal} onEdit={onEdit} /> },
      ])
    : [{ key: 'empty', element: emptyState }];
  if (hasBlocks && unscheduledTasks.length > 0) {
    const message = t('dailyPlan.unscheduledNotice', { count: unscheduledTasks.length });
    planItems.unshift(
      buildInsetItem('notice', <Notice hue="amber" icon="timer-sand" message={message} />),
    );
  }
  const unscheduledItems = buildSection(
    'unscheduled',
    { title: t('dailyPlan.unscheduled'), count: unscheduledTasks.length },
    unscheduledTasks.map(task => ({
      key: task.id,
      element: (
        <ListRow
          title={task.title || t('common.untitled')}
          meta={[
            { text: formatDuration(task.estimateMin ?? DEFAULT_ESTIMATE_MIN) },
            { text: t('dailyPlan.chooseTime') },
          ]}
          onPress={() => addBlock(task)}
        />
      ),
    })),
  );

  return <ScreenList items={[...planItems, ...unscheduledItems]} />;
}
