import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIGN_IN_CODE_RESEND_INTERVAL_SEC } from '../../../server/src/domain/limits';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { formatElapsedTime } from '../../domain/elapsedTime';

/** Counts down the resend interval from `sentAtMs`, then becomes a button. */
export function ResendButton({
  sentAtMs,
  onPress,
}: {
  sentAtMs: number;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(sentAtMs);
  const remainingSec =
    SIGN_IN_CODE_RESEND_INTERVAL_SEC - Math.floor(Math.max(nowMs - sentAtMs, 0) / 1000);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  if (remainingSec <= 0) {
    return <TextButton label={t('signIn.resend')} onPress={onPress} />;
  }
  return (
    <Text variant="control" color="mutedText" align="center" style={styles.countdown}>
      {t('signIn.resendIn', { time: formatElapsedTime(remainingSec) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 12, fontVariant: ['tabular-nums'] },
});
