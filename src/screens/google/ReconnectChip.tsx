import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectGoogleConnection } from '../../store/googleConnection';
import { usePalette } from '../../theme/ThemeProvider';
import { GUTTERS } from '../../theme/tokens';

/** Leads to Settings while Google refuses the grant, because events and booking slots are then stale. */
export function ReconnectChip(): ReactNode {
  const { t } = useTranslation();
  const { hues } = usePalette();
  const navigation = useWorkspaceNavigation();
  const status = useSelector(state => selectGoogleConnection(state)?.status);
  if (status !== 'reconnect_required') {
    return null;
  }
  return (
    <View style={styles.row}>
      <Chip
        icon="alert-circle-outline"
        iconTint={hues.amber.accent}
        trailingIcon="chevron-right"
        label={t('google.notSyncing')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingHorizontal: GUTTERS.card, paddingBottom: 6 },
});
