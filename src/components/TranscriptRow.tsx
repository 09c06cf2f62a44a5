import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatElapsedTime } from '../domain/elapsedTime';
import { createStyles } from '../theme/createStyles';
import { GUTTERS, RADII, SIZES } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_MARGIN = 8;

interface TranscriptRowProps {
  startSec: number;
  text: string;
  /** The player's position is inside this segment. */
  isCurrent: boolean;
  /** Plays from `startSec`. Without it the row is selectable text. */
  onPress?: () => void;
}

/** One timed segment of a transcript. */
export function TranscriptRow({
  startSec,
  text,
  isCurrent,
  onPress,
}: TranscriptRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = formatElapsedTime(startSec);
  const rowStyle = [styles.row, isCurrent && styles.current];
  const content = (
    <>
      <Text
        variant="section"
        color={onPress && !isCurrent ? 'link' : 'secondaryText'}
        style={styles.time}
      >
        {time}
      </Text>
      <Text variant="control" color="secondaryText" selectable={!onPress} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${time} ${text}`}
      accessibilityHint={t('media.player.playFrom', { time })}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: ROW_MARGIN,
    paddingHorizontal: GUTTERS.list - ROW_MARGIN,
    paddingVertical: 11,
    borderRadius: RADII.tile,
  },
  current: { backgroundColor: palette.selectedFill },
  time: { minWidth: 40, marginTop: 1, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
}));
