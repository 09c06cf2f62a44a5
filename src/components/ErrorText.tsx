import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Text } from './Text';

/** An inline error, read out when it appears. Renders nothing without a message. */
export function ErrorText({
  message,
  align,
}: {
  message?: string | null;
  align?: 'center';
}): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="subtitle" color="danger" align={align} style={styles.text}>
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 4 } });
