import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDurationMin, parseMinuteOfDay } from '../../../server/src/domain/day-intervals';
import type { Task } from '../../api/types';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/Chip';
import { FormRowLayout } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { useShowToast } from '../../components/ToastProvider';
import { ValueChip } from '../../components/ValueChip';
import { useServices } from '../../context/ServicesContext';
import {
  buildBlock,
  type Plan,
  type PlanBlock,
  type PlanEdit,
  removeBlock,
  setBlock,
} from '../../domain/planning/planEdits';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { BlockHeader } from './BlockHeader';
import { ConflictNotice } from './ConflictNotice';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 180, 240];

interface BlockSheetProps {
  plan: Plan;
  task: Task;
  initialBlock: PlanBlock;
  onEdit: (edit: PlanEdit) => void;
}

/** Adds, moves, resizes or removes the block of `task`. */
export function BlockSheet({ plan, task, initialBlock, onEdit }: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { formatDuration } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const [start, setStart] = useState(initialBlock.start);
  const [durationMin, setDurationMin] = useState(getDurationMin(initialBlock));
  const block = buildBlock(task.id, parseMinuteOfDay(start), durationMin);
  const isNew = !plan.blocks.includes(initialBlock);

  const pickDuration = (): void => {
    const options = [...new Set([...DURATIONS_MIN, durationMin])]
      .sort((left, right) => left - right)
      .map(value => ({ value, label: formatDuration(value) }));
    openSheet(
      <OptionSheet
        title={t('dailyPlan.duration')}
        options={options}
        value={durationMin}
        onSelect={setDurationMin}
      />,
    );
  };
  const saveBlock = (newBlock: PlanBlock): void => {
    closeSheet();
    onEdit(current => setBlock(current, newBlock));
  };
  const removeFromPlan = (): void => {
    closeSheet();
    onEdit(current => removeBlock(current, task.id));
    showToast({
      message: t('dailyPlan.removed'),
      actions: [
        {
          label: t('common.undo'),
          onPress: () => onEdit(current => setBlock(current, initialBlock)),
        },
      ],
    });
  };
  const openTask = (): void => {
    closeSheet();
    navigation.navigate('Task', { taskId: task.id });
  };

  return (
    <>
      <BlockHeader taskId={task.id} />
      <View>
        <FormRowLayout icon="clock-outline" label={t('dailyPlan.start')}>
          <TimePicker label={t('dailyPlan.start')} value={start} onChange={setStart} />
        </FormRowLayout>
        <FormRowLayout icon="timer-outline" label={t('dailyPlan.duration')}>
          <ValueChip
            label={t('dailyPlan.duration')}
            value={formatDuration(getDurationMin(block))}
            onPress={pickDuration}
          />
        </FormRowLayout>
      </View>
      <ConflictNotice plan={plan} block={block} onMove={saveBlock} />
      <Button
        label={t(isNew ? 'dailyPlan.addToPlan' : 'common.save')}
        onPress={() => saveBlock(block)}
      />
      {!isNew && (
        <ChipRow>
          <Button
            label={t('dailyPlan.openTask')}
            variant="secondary"
            size="small"
            isWide
            onPress={openTask}
          />
          <Button
            label={t('dailyPlan.remove')}
            variant="secondary"
            size="small"
            isWide
            onPress={removeFromPlan}
          />
        </ChipRow>
      )}
    </>
  );
}
