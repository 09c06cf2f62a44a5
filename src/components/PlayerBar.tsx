import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { usePalette } from '../theme/ThemeProvider';
import { RADII, SHADOWS, SIZES } from '../theme/tokens';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { SeekBar, type SeekBarProps } from './SeekBar';
import { Touchable } from './Touchable';

const SPEEDS = [1, 1.25, 1.5, 2];

interface PlayerBarProps extends SeekBarProps {
  status: 'paused' | 'loading' | 'playing' | 'failed';
  speed: number;
  onPlay: () => void;
  onPause: () => void;
  onChangeSpeed: (speed: number) => void;
}

/** The controls of an audio player, for a screen's footer. The screen explains a failure itself. */
export function PlayerBar({
  status,
  speed,
  onPlay,
  onPause,
  onChangeSpeed,
  ...seekBarProps
}: PlayerBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const speedText = t('media.player.speedValue', { speed });
  const toggleAction =
    status === 'playing'
      ? ({ icon: 'pause', label: t('media.player.pause'), onPress: onPause } as const)
      : ({ icon: 'play', label: t('media.player.play'), onPress: onPlay } as const);

  return (
    <View style={styles.bar}>
      {status === 'loading' ? (
        <Touchable
          aria-busy
          aria-label={t('media.player.pause')}
          onPress={onPause}
          style={styles.button}
        >
          <ActivityIndicator aria-hidden color={palette.text} />
        </Touchable>
      ) : (
        <IconButton {...toggleAction} variant="primary" />
      )}
      <SeekBar {...seekBarProps} />
      <Touchable
        aria-label={`${t('media.player.speed')}: ${speedText}`}
        onPress={() => onChangeSpeed(SPEEDS.find(option => option > speed) ?? 1)}
        style={styles.button}
      >
        <Badge label={speedText} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  bar: {
    flex: 1,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 4,
    paddingRight: 8,
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
