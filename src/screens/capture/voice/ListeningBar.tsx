import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatElapsedTime } from '../../../domain/elapsedTime';
import { createStyles } from '../../../theme/createStyles';
import { RADII } from '../../../theme/tokens';
import { ToolbarRow } from '../CaptureToolbar';
import type { VoiceProgress } from './useVoiceRecorder';

const MAX_BAR_HEIGHT = 30;

interface ListeningBarProps extends VoiceProgress {
  onCancel: () => void;
  onDone: () => void;
}

/** Replaces the toolbar while the microphone is on. */
export function ListeningBar({
  durationSec,
  inputLevels,
  onCancel,
  onDone,
}: ListeningBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ToolbarRow>
      <IconButton icon="close" label={t('common.cancel')} variant="muted" onPress={onCancel} />
      <View
        accessible
        role="progressbar"
        aria-label={t('capture.voice.inputLevel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((inputLevels.at(-1) ?? 0) * 100)}
        style={styles.meter}
      >
        {inputLevels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: level * MAX_BAR_HEIGHT }]} />
        ))}
      </View>
      <Text variant="chip" color="secondaryText" style={styles.timer}>
        {formatElapsedTime(durationSec)}
      </Text>
      <IconButton icon="check" label={t('common.done')} variant="primary" onPress={onDone} />
    </ToolbarRow>
  );
}

const useStyles = createStyles(palette => ({
  meter: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
  bar: { width: 3, minHeight: 3, borderRadius: RADII.capsule, backgroundColor: palette.danger },
  timer: { paddingRight: 6, fontVariant: ['tabular-nums'] },
}));
