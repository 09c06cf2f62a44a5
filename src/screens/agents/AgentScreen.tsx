import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectAgent } from '../../store/agents/agentSelectors';
import { SyncedList } from '../sync/SyncedList';
import { AgentSummary } from './AgentSummary';
import { useAgentTaskItems } from './useAgentTaskItems';

export function AgentScreen({ route, navigation }: ScreenProps<'Agent'>): ReactNode {
  const { agentId } = route.params;
  const { t } = useTranslation();
  const agent = useSelector(state => selectAgent(state, agentId));
  const taskItems = useAgentTaskItems(agentId);
  if (!agent) {
    return <MissingRecordScreen />;
  }

  const editAction: Action = {
    icon: 'pencil-outline',
    label: t('agents.edit'),
    onPress: () => navigation.navigate('AgentEditor', { agentId }),
  };
  const summary = <AgentSummary agent={agent} onPress={editAction.onPress} />;
  return (
    <Screen title={agent.name || t('common.untitled')} actions={[editAction]}>
      <SyncedList items={[buildInsetItem('summary', summary), ...taskItems]} />
    </Screen>
  );
}
