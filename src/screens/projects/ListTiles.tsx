import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSelector } from '../../context/WorkspaceProvider';
import { getUpcomingTasks } from '../../domain/tasks/todaySections';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';
import { selectAgents } from '../../store/agents/agentSelectors';
import { selectOpenTasks, selectOrderedOpenTasks } from '../../store/tasks/taskSelectors';
import { createStyles } from '../../theme/createStyles';
import type { Hue } from '../../theme/palette';
import { RADII, SHADOWS } from '../../theme/tokens';
import { useToday } from '../../utils/useNow';
import { AGENT_ICON } from '../agents/agentIcon';

/** The shortcuts to the lists that span projects. */
export function ListTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const today = useToday();
  const inboxCount = useSelector(state => selectOrderedOpenTasks(state, null).length);
  const upcomingCount = getUpcomingTasks(useSelector(selectOpenTasks), today).length;
  const agentCount = useSelector(state => selectAgents(state).length);
  const isAiAvailable = useSelector(selectIsAiAvailable);
  return (
    <View style={useStyles().grid}>
      <ListTile
        icon="inbox-outline"
        hue="blue"
        label={t('projects.inbox')}
        count={inboxCount}
        onPress={() => navigation.navigate('Inbox')}
      />
      <ListTile
        icon="calendar-arrow-right"
        hue="amber"
        label={t('projects.upcoming')}
        count={upcomingCount}
        onPress={() => navigation.navigate('Upcoming')}
      />
      {(isAiAvailable || agentCount > 0) && (
        <ListTile
          icon={AGENT_ICON}
          hue="violet"
          label={t('agents.title')}
          count={agentCount}
          onPress={() => navigation.navigate('Agents')}
        />
      )}
      <ListTile
        icon="check"
        hue="green"
        label={t('projects.completed')}
        onPress={() => navigation.navigate('Completed')}
      />
    </View>
  );
}

interface ListTileProps {
  icon: IconName;
  hue: Hue;
  label: string;
  count?: number;
  onPress: () => void;
}

function ListTile({ icon, hue, label, count = 0, onPress }: ListTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={count > 0 ? String(count) : undefined}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.topRow}>
        <IconTile icon={icon} hue={hue} />
        {count > 0 && <Text variant="heading">{count}</Text>}
      </View>
      <Text variant="section" color="secondaryText">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 10,
    padding: 14,
    borderRadius: RADII.smallCard,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.card,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
