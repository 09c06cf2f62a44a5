import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Composer } from '../../components/Composer';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_BAR_FONT_SCALE, SIZES } from '../../theme/tokens';
import { RoleSheet } from './RoleSheet';
import { useInvitationForm } from './useInvitationForm';
import type { ItemKey } from './useSharesApi';

/** A longer address does not fit beside the role on a narrow phone, so the role moves below it. */
const MAX_INLINE_EMAIL_LENGTH = 15;

export function InvitationForm({
  isDisabled,
  ...itemKey
}: ItemKey & { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const form = useInvitationForm(itemKey);
  const isRoleInline = form.email.length <= MAX_INLINE_EMAIL_LENGTH;
  const roleName = t(`projects.roles.${form.role}`);
  const pickRole = (): Promise<void> =>
    openSheet(
      <RoleSheet title={t('sharing.inviteAs')} value={form.role} onSelect={form.changeRole} />,
    );
  const roleButton = (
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
  );

  return (
    <>
      <Composer
        variant="muted"
        label={t('sharing.email')}
        sendLabel={t('sharing.send')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        accessory={isRoleInline && roleButton}
        isDisabled={isDisabled}
        isSending={form.isSending}
        value={form.email}
        onChangeText={form.changeEmail}
        onSend={() => form.submitForm()}
      />
      <ErrorText message={form.errorMessage} />
      {!isRoleInline && (
        <View style={styles.roleRow}>
          <Text aria-hidden variant="control" color="mutedText">
            {t('sharing.inviteAs')}
          </Text>
          {roleButton}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginVertical: -10,
    paddingLeft: 4,
  },
  roleButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingRight: 4,
  },
});
