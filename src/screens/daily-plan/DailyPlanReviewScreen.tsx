import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useWorkspace } from '../../context/WorkspaceProvider';
import type { PlanEdit } from '../../domain/planning/planEdits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSendAiRequest } from '../../hooks/useSendAiRequest';
import type { ScreenProps } from '../../navigation/routes';
import { editDailyPlan, selectDailyPlan } from '../../store/dailyPlans';
import { setLocalValue } from '../../store/localValues';
import { useToday } from '../../utils/useNow';
import { INSTRUCTION_DRAFT, InstructionField } from './InstructionField';
import { ProposalList } from './ProposalList';
import { usePlanAccess } from './usePlanAccess';

/** Builds a plan, or with `instruction` adjusts the saved one. Nothing is saved before Accept. */
export function DailyPlanReviewScreen({
  route,
  navigation,
}: ScreenProps<'DailyPlanReview'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const today = useToday();
  const requestAccess = usePlanAccess();
  const sendAiRequest = useSendAiRequest();
  const [proposal, setProposal] = useState<Schemas['DailyPlanProposal'] | null>(null);
  const [isEdited, setIsEdited] = useState(false);
  const allowLeaving = useDiscardGuard(isEdited);

  const request = useAsyncAction(async (cancelSignal, instruction?: string) => {
    const { date, blocks, constraints } = proposal ?? selectDailyPlan(store.getState(), today);
    const body = instruction ? { date, instruction, blocks, constraints } : { date };
    setProposal(
      await sendAiRequest(
        (client, signal) => client.POST('/ai/daily-plan', { body, signal }),
        cancelSignal,
      ),
    );
    if (instruction) {
      setIsEdited(true);
      setLocalValue(store, INSTRUCTION_DRAFT, '');
    }
  });
  const sendFirstRequest = (): void => {
    request.run(route.params.instruction);
  };
  const sendOnMount = useEffectEvent(sendFirstRequest);
  useEffect(() => sendOnMount(), []);

  if (!proposal || request.isRunning) {
    const cancelRequest = proposal ? request.cancel : navigation.goBack;
    return (
      <Screen
        title={t('dailyPlan.reviewTitle')}
        leading="close"
        footer={
          request.errorMessage === null ? (
            <ProgressRow
              variant="floating"
              message={t('dailyPlan.building')}
              onCancel={cancelRequest}
            />
          ) : (
            <Button label={t('common.cancel')} variant="secondary" isWide onPress={cancelRequest} />
          )
        }
      >
        <ScreenScrollView>
          {request.errorMessage === null ? (
            <SkeletonRows isFlush />
          ) : (
            <Notice
              message={request.errorMessage}
              action={{ label: t('common.retry'), onPress: sendFirstRequest }}
            />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  const hasBlocks = proposal.blocks.length > 0;
  const editProposal = (edit: PlanEdit): void => {
    setIsEdited(true);
    setProposal(current => current && { ...current, ...edit(current) });
  };
  const adjustProposal = async (instruction: string): Promise<void> => {
    if (await requestAccess()) {
      await request.run(instruction);
    }
  };
  const closeScreen = (): void => {
    allowLeaving();
    navigation.goBack();
  };
  const acceptProposal = (): void => {
    editDailyPlan(store, proposal.date, () => proposal);
    closeScreen();
  };
  const footer = (
    <View style={styles.footer}>
      {request.errorMessage !== null && <Notice message={request.errorMessage} />}
      {proposal.emptyReason === null && <InstructionField onSubmit={adjustProposal} />}
      <View style={styles.buttons}>
        <Button
          label={t(hasBlocks ? 'common.discard' : 'common.cancel')}
          variant="secondary"
          isWide={!hasBlocks}
          onPress={closeScreen}
        />
        {hasBlocks && <Button label={t('dailyPlan.accept')} isWide onPress={acceptProposal} />}
      </View>
    </View>
  );

  return (
    <Screen
      title={t('dailyPlan.reviewTitle')}
      subtitle={hasBlocks ? t('dailyPlan.notSaved') : undefined}
      leading="close"
      footer={footer}
    >
      <ProposalList proposal={proposal} onEdit={editProposal} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: 10 },
  buttons: { flexDirection: 'row', gap: 10 },
});
