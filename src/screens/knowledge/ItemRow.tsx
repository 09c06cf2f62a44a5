import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KnowledgeItem } from '../../api/types';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SwipeRow } from '../../components/SwipeRow';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { deleteRecord } from '../../store/deletion';
import { createStyles } from '../../theme/createStyles';
import { useUpload } from '../media/useUpload';
import { TILES_BY_ITEM_TYPE } from './itemTiles';
import { useIndexState } from './useIndexState';
import { useItemActions } from './useItemActions';
import { useItemMeta } from './useItemMeta';
import { useItemTitle } from './useItemTitle';

export const ItemRow = memo(function ItemRowContent({ item }: { item: KnowledgeItem }): ReactNode {
  const styles = useStyles();
  const navigation = useWorkspaceNavigation();
  const title = useItemTitle(item);
  const statusProps = useStatusProps(item);
  const { editActions, deleteAction } = useItemActions(item);
  const actions = [...editActions, deleteAction];
  const openMenu = useOpenContextMenu(title, actions);
  return (
    <SwipeRow actions={[deleteAction]}>
      <View style={styles.background}>
        <ListRow
          leading={<IconTile {...TILES_BY_ITEM_TYPE[item.type]} />}
          title={title}
          {...statusProps}
          actions={actions}
          onPress={() => navigation.navigate('KnowledgeItem', { itemId: item.id })}
          onLongPress={openMenu}
        />
      </View>
    </SwipeRow>
  );
});

/** A row describes its upload, then its indexing, and once both have succeeded its content. */
function useStatusProps(item: KnowledgeItem): Pick<ListRowProps, 'meta' | 'detail' | 'control'> {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useWorkspace();
  const upload = useUpload(item.mediaId);
  const indexState = useIndexState(item);
  const meta = useItemMeta(item);

  if (upload?.status === 'failed') {
    return {
      meta: [{ text: upload.statusText, isDanger: true }],
      control: <RowButton label={t('common.retry')} onPress={upload.retry} />,
    };
  }
  if (upload) {
    const cancelUpload = (): void => {
      upload.cancel();
      deleteRecord(store, 'knowledgeItem', item.id);
    };
    return {
      meta: [{ text: upload.statusText }],
      detail: upload.status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar label={t('media.uploadProgress')} fraction={upload.fraction} />
        </View>
      ),
      control: (
        <View style={styles.cancel}>
          <IconButton icon="close" label={t('media.cancelUpload')} onPress={cancelUpload} />
        </View>
      ),
    };
  }
  if (indexState) {
    return {
      meta: [{ text: indexState.summary, isDanger: indexState.status === 'failed' }],
      control: indexState.action && <RowButton {...indexState.action} />,
    };
  }
  return { meta };
}

function RowButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button {...props} size="small" variant="secondary" />;
}

const useStyles = createStyles(palette => ({
  background: { backgroundColor: palette.canvas },
  progress: { marginTop: 4 },
  // Lines the icon up with the chevrons of other rows.
  cancel: { marginRight: -12 },
}));
