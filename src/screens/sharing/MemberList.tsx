import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectUser } from '../../store/account';
import { selectProject } from '../../store/projects/projectSelectors';
import { selectShares } from '../../store/shares/shareSelectors';
import { CollaboratorRow } from './CollaboratorRow';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  itemId: string;
  /** The project of a note, whose members have access too. */
  projectId: string | null;
  canManage: boolean;
}

export function MemberList({ itemId, projectId, canManage }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const project = useSelector(state => selectProject(state, projectId));
  const itemShares = useSelector(state => selectShares(state, itemId));
  const projectShares = useSelector(state => selectShares(state, projectId));
  // Every share names the owner, and an item without one belongs to the user.
  const [firstShare] = [...itemShares, ...projectShares];

  return (
    <View>
      <MemberRow
        name={firstShare?.ownerName ?? user.name}
        email={firstShare?.ownerEmail ?? user.email}
        memberRole="owner"
      />
      {itemShares.map(share => (
        <CollaboratorRow key={share.id} share={share} canManage={canManage} />
      ))}
      {projectShares.length > 0 && (
        <Text role="heading" variant="section" color="secondaryText" style={styles.heading}>
          {t('sharing.throughProject', { title: project?.title || t('common.untitled') })}
        </Text>
      )}
      {projectShares.map(share => (
        <CollaboratorRow key={share.id} share={share} canManage={false} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 14, marginBottom: 4 } });
