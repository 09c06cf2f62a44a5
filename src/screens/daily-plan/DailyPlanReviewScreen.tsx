import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { saveProposal } from '../../store/dailyPlans';
import { InstructionField } from './InstructionField';
import { PlanSkeleton } from './PlanSkeleton';
import { ProposalList } from './ProposalList';
import { usePlanAccess } from './usePlanAccess';
import { usePlanProposal } from './usePlanProposal';

/** Builds a plan, or with `instruction` adjusts the saved one. Nothing is saved before Accept. */
export function DailyPlanReviewScreen({
  route,
  navigation,
}: ScreenProps<'DailyPlanReview'>): ReactNode {
  const firstInstruction = route.params.instruction;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const requestAccess = usePlanAccess();
  const { proposal, isEdited, request, editProposal } = usePlanProposal(firstInstruction);
  const allowLeaving = useDiscardGuard(isEdited);
  const headerProps = { title: t('dailyPlan.reviewTitle'), leading: 'close' } as const;

  if (!proposal && request.errorMessage !== null) {
    return (
      <Screen {...headerProps}>
        <ScreenScrollView>
          <EmptyState
            isError
            icon="alert-circle-outline"
            title={t('dailyPlan.failed')}
            message={request.errorMessage}
            actions={[
              { label: t('common.retry'), onPress: () => request.run(firstInstruction) },
              { label: t('common.cancel'), onPress: navigation.goBack },
            ]}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (!proposal || request.isRunning) {
    const progress = (
      <ProgressRow
        variant="floating"
        message={t('dailyPlan.building')}
        onCancel={proposal ? request.cancel : navigation.goBack}
      />
    );
    return (
      <Screen {...headerProps} footer={progress}>
        <ScreenScrollView>
          <PlanSkeleton />
        </ScreenScrollView>
      </Screen>
    );
  }

  const hasBlocks = proposal.blocks.length > 0;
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
    saveProposal(store, proposal, new Date());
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
      {...headerProps}
      subtitle={hasBlocks ? t('dailyPlan.notSaved') : undefined}
      footer={footer}
    >
      <ProposalList
        proposal={proposal}
        onEdit={editProposal}
        onOpenSettings={() => navigation.replace('Settings')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: 10 },
  buttons: { flexDirection: 'row', gap: 10 },
});
