import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { usePalette } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import type { MediaSource, MediaSourceStatus } from './useMediaSource';

const ICONS: Record<Exclude<MediaSourceStatus, 'loading' | 'ready'>, IconName> = {
  notUploaded: 'cloud-clock-outline',
  offline: 'cloud-off-outline',
  unavailable: 'file-hidden',
  failed: 'alert-circle-outline',
};

/** Stands in for an image or a player while its source has no URI. */
export function MediaPlaceholder({
  status,
  retry,
}: Pick<MediaSource, 'status' | 'retry'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  if (status === 'loading' || status === 'ready') {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-label={t('common.loading')} color={palette.mutedText} />
      </View>
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name={ICONS[status]} size={28} color="mutedText" />
      <Text variant="chip" color="secondaryText" align="center">
        {t(`media.source.${status}`)}
      </Text>
      {status === 'failed' && <Button label={t('common.retry')} size="small" onPress={retry} />}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  placeholder: {
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 20,
    borderRadius: RADII.tile,
    backgroundColor: palette.mutedSurface,
  },
}));
