import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useBottomBarOffset } from '../../components/screen/screenInsets';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatElapsedTime } from '../../domain/elapsedTime';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { RECORDER_COLORS } from '../../theme/palette';
import { MAX_BAR_FONT_SCALE, RADII, SHADOWS, SIZES } from '../../theme/tokens';
import { useSessionState } from './useSessionState';

/** Floats above every other screen during a recording and leads back to the recorder. */
export function RecordingIndicator(): ReactNode {
  const status = useSessionState(state => state.status);
  return status === 'idle' ? null : <IndicatorCapsule status={status} />;
}

function IndicatorCapsule({ status }: { status: 'recording' | 'paused' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useWorkspaceNavigation();
  const bottom = useBottomBarOffset() + SIZES.tabBar + 4;
  const time = formatElapsedTime(useSessionState(state => state.elapsedSec));
  if (useCurrentRouteName() === 'Recorder') {
    return null;
  }

  const statusText = t(`recordings.sessionStatus.${status}`);
  return (
    <Touchable
      aria-label={`${statusText} ${time}`}
      accessibilityHint={t('recordings.openRecorder')}
      onPress={() => navigation.navigate('Recorder', {})}
      style={[styles.target, { bottom }]}
    >
      <View style={styles.capsule}>
        {status === 'recording' ? (
          <Icon name="record" size={18} tint={RECORDER_COLORS.active} />
        ) : (
          <Icon name="pause" size={18} color="onPrimary" />
        )}
        <Text
          variant="section"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.time}
        >
          {status === 'recording' ? time : `${statusText} ${time}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** The navigator's own hooks are unavailable outside it, so this listens to the container. */
function useCurrentRouteName(): string | undefined {
  const container = use(NavigationContainerRefContext);
  if (!container) {
    throw new Error('RecordingIndicator must be inside NavigationContainer');
  }
  return useSyncExternalStore(
    useCallback(listener => container.addListener('state', listener), [container]),
    () => container.getCurrentRoute()?.name,
  );
}

const useStyles = createStyles(palette => ({
  target: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  capsule: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: RADII.capsule,
    backgroundColor: palette.primary,
    boxShadow: SHADOWS.floating,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
