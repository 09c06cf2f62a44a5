import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { usePalette } from '../../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, RADII, SIZES } from '../../theme/tokens';
import { RoleSheet } from './RoleSheet';
import { useInvitationForm } from './useInvitationForm';
import type { ItemKey } from './useSharesApi';

export function InvitationForm({
  isDisabled,
  ...itemKey
}: ItemKey & { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const openSheet = useOpenSheet();
  const form = useInvitationForm(itemKey);
  const roleName = t(`projects.roles.${form.role}`);
  const pickRole = (): Promise<void> =>
    openSheet(
      <RoleSheet title={t('sharing.inviteAs')} value={form.role} onSelect={form.changeRole} />,
    );

  return (
    <>
      <View style={styles.capsule}>
        <TextField
          label={t('sharing.email')}
          variant="control"
          placeholderTextColor={palette.secondaryText}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          submitBehavior="submit"
          value={form.email}
          onChangeText={form.changeEmail}
          onSubmitEditing={isDisabled || form.isSending ? undefined : form.submitForm}
          style={styles.input}
        />
        <Touchable
          aria-label={`${t('sharing.inviteAs')}: ${roleName}`}
          onPress={pickRole}
          style={styles.roleButton}
        >
          <Text variant="chip" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {roleName}
          </Text>
          <Icon name="chevron-down" size={16} color="secondaryText" />
        </Touchable>
        <IconButton
          icon="arrow-up"
          label={t('sharing.send')}
          variant="primary"
          isDisabled={isDisabled}
          isLoading={form.isSending}
          onPress={form.submitForm}
        />
      </View>
      <ErrorText message={form.errorMessage} />
    </>
  );
}

const useStyles = createStyles(palette => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.capsule,
    backgroundColor: palette.mutedSurface,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.button },
  roleButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 8,
    paddingRight: 4,
  },
}));
