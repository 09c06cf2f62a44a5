import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../../server/src/domain/roles';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectUser } from '../../store/account';

interface MemberRowProps {
  /** Null until the member has accepted the invitation. */
  name: string | null;
  email: string;
  memberRole: Role;
  /** Replaces the name of the role. */
  control?: ReactNode;
}

export function MemberRow({ name, email, memberRole, control }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isUser = useSelector(state => selectUser(state).email === email);
  const isPending = name === null && !isUser;
  const title = isUser ? t('sharing.you') : name || email;
  const subtitle = isPending ? t('sharing.pending') : email;
  const collaboratorHue = isPending ? 'amber' : 'green';

  return (
    <View style={styles.row}>
      <Avatar name={name || email} hue={memberRole === 'owner' ? 'blue' : collaboratorHue} />
      <View style={styles.labels}>
        {title === email ? (
          <Text numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        ) : (
          <Text numberOfLines={2}>{title}</Text>
        )}
        {subtitle !== title && (
          <Text variant="subtitle" color="mutedText" numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </Text>
        )}
      </View>
      {control || (
        <Text variant="control" color="mutedText">
          {t(`projects.roles.${memberRole}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  labels: { flex: 1, gap: 1 },
});
