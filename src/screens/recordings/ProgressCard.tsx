import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/ThemeProvider';
import { useAnnouncement } from '../../utils/useAnnouncement';

interface ProgressCardProps {
  title: string;
  message: string;
  /** From 0 to 1, if it is known. */
  fraction?: number;
}

export function ProgressCard({ title, message, fraction }: ProgressCardProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(title);
  return (
    <Card>
      <View style={styles.heading}>
        <ActivityIndicator aria-hidden color={palette.secondaryText} />
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
      <Text variant="subtitle" color="mutedText">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
