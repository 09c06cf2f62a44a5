import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';
import { selectAgents } from '../../store/agents/agentSelectors';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { AgentCard } from './AgentCard';
import { AGENT_ICON } from './agentIcon';

export function AgentsScreen({ navigation }: ScreenProps<'Agents'>): ReactNode {
  const { t } = useTranslation();
  const agents = useSelector(selectAgents);
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const createAction: Action = {
    icon: 'plus',
    label: t('agents.new'),
    onPress: () => navigation.navigate('AgentEditor', {}),
  };
  const noticeItem = buildInsetItem(
    'ai-off',
    <Notice
      hue="gray"
      icon="robot-off-outline"
      message={t('agents.aiOff')}
      action={{ label: t('media.openSettings'), onPress: () => navigation.navigate('Settings') }}
    />,
  );
  const emptyItem = buildEmptyItem({
    icon: AGENT_ICON,
    title: t('agents.emptyTitle'),
    message: t('agents.emptyMessage'),
    actions: [createAction],
  });
  const cardItems = agents.map(agent => ({ key: agent.id, element: <AgentCard agent={agent} /> }));
  const items = agents.length > 0 ? cardItems : [emptyItem];

  return (
    <Screen title={t('agents.title')} actions={[createAction]}>
      <SyncedList items={isAiAvailable ? items : [noticeItem, ...items]} />
    </Screen>
  );
}
