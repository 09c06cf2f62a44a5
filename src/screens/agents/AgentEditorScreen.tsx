import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AGENT_DEFAULTS } from '../../../server/src/domain/agents';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Button } from '../../components/Button';
import { DeleteCard } from '../../components/DeleteCard';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { type AgentDraft, createAgent, updateAgent } from '../../store/agents/agentActions';
import { selectAgent } from '../../store/agents/agentSelectors';
import { selectAttachedBases } from '../../store/knowledge/attachmentSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import type { WorkspaceState } from '../../store/workspaceStore';
import { BaseSwitches } from './BaseSwitches';
import { useAssignTask } from './useAssignTask';

export function AgentEditorScreen({ route, navigation }: ScreenProps<'AgentEditor'>): ReactNode {
  const { agentId, taskIdToAssign } = route.params;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const deleteRecord = useDeleteRecord();
  const assignTask = useAssignTask();
  const [initialDraft] = useState(() => buildInitialDraft(store.getState(), agentId));
  const { control, handleSubmit, formState, setFocus } = useForm({ defaultValues: initialDraft });
  const { field: baseIdsField } = useController({ control, name: 'baseIds' });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const handleAgentCreated = (newAgentId: string): void => {
    const task = selectTask(store.getState(), taskIdToAssign);
    if (task) {
      navigation.goBack();
      assignTask(task, newAgentId);
    } else {
      navigation.replace('Agent', { agentId: newAgentId });
    }
  };

  const submitForm = handleSubmit(({ name, instructions, baseIds }) => {
    const draft = { name: name.trim(), instructions: instructions.trim(), baseIds };
    allowLeaving();
    if (agentId) {
      updateAgent(store, agentId, draft, initialDraft);
      navigation.goBack();
    } else {
      handleAgentCreated(createAgent(store, draft));
    }
  });

  const deleteAgent = (id: string): void => {
    allowLeaving();
    // Also closes the agent's screen, which opened this editor.
    navigation.pop(2);
    deleteRecord('agent', id);
  };

  return (
    <Screen
      title={t(agentId ? 'agents.edit' : 'agents.new')}
      leading="close"
      footer={
        <Button label={t(agentId ? 'common.save' : 'agents.create')} isWide onPress={submitForm} />
      }
    >
      <ScreenScrollView>
        <FormField
          control={control}
          name="name"
          rules={{
            validate: (_name, draft) => draft.name.trim() !== '' || t('agents.nameRequired'),
          }}
          label={t('agents.name')}
          placeholder={t('agents.namePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={!agentId}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('instructions')}
        />
        <FormField
          control={control}
          name="instructions"
          label={t('agents.instructions')}
          placeholder={t('agents.instructionsPlaceholder')}
          maxLength={MAX_TEXT_LENGTH}
          multiline
          style={styles.instructions}
        />
        <BaseSwitches baseIds={baseIdsField.value} onChange={baseIdsField.onChange} />
        {agentId ? (
          <DeleteCard label={t('agents.delete')} onPress={() => deleteAgent(agentId)} />
        ) : null}
      </ScreenScrollView>
    </Screen>
  );
}

function buildInitialDraft(state: WorkspaceState, agentId: string | undefined): AgentDraft {
  const { name, instructions } = selectAgent(state, agentId) ?? AGENT_DEFAULTS;
  const bases = agentId
    ? selectAttachedBases(state, { targetType: 'agent', targetId: agentId })
    : [];
  return { name, instructions, baseIds: bases.map(base => base.id) };
}

const styles = StyleSheet.create({ instructions: { minHeight: 132 } });
