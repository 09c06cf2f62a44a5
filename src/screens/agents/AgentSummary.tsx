import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { MetaLine } from '../../components/MetaLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSelector } from '../../context/WorkspaceProvider';
import type { Agent } from '../../store/agents/agentSelectors';
import { selectAttachedBases } from '../../store/knowledge/attachmentSelectors';
import { BASE_ICON } from '../knowledge/baseIcons';
import { AGENT_ICON } from './agentIcon';

interface AgentSummaryProps {
  agent: Agent;
  onPress: () => void;
}

export function AgentSummary({ agent, onPress }: AgentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const bases = useSelector(state =>
    selectAttachedBases(state, { targetType: 'agent', targetId: agent.id }),
  );
  return (
    <Touchable accessibilityHint={t('agents.edit')} onPress={onPress}>
      <Card style={styles.card}>
        <IconTile icon={AGENT_ICON} hue="violet" />
        <View style={styles.labels}>
          <Text variant="control" color="secondaryText" numberOfLines={4}>
            {agent.instructions || t('agents.addInstructions')}
          </Text>
          <MetaLine
            parts={bases.map(base => ({
              icon: BASE_ICON,
              text: base.name || t('common.untitled'),
            }))}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1, gap: 4 },
});
