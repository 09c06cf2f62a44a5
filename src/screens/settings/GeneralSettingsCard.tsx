import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../server/src/domain/limits';
import { AutosaveField } from '../../components/AutosaveField';
import { RowCard } from '../../components/Card';
import { FormRow, FormRowLayout } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { usePreferences } from '../../context/PreferencesProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../i18n/locales';
import { selectUser, updateUser } from '../../store/account';
import { SIZES } from '../../theme/tokens';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function GeneralSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { appearance, updatePreferences } = usePreferences();
  const openSheet = useOpenSheet();
  const user = useSelector(selectUser);

  const pickLanguage = (): Promise<void> =>
    openSheet(
      <OptionSheet
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={user.locale}
        onSelect={locale => updateUser(store, { locale })}
      />,
    );
  const pickAppearance = (): Promise<void> => {
    const options = APPEARANCES.map(value => ({
      value,
      label: t(`settings.appearances.${value}`),
    }));
    return openSheet(
      <OptionSheet
        title={t('settings.appearance')}
        options={options}
        value={appearance}
        onSelect={value => updatePreferences({ appearance: value })}
      />,
    );
  };

  return (
    <RowCard>
      <FormRowLayout icon="account-outline" label={t('settings.name')}>
        <AutosaveField
          label={t('settings.name')}
          placeholder={t('settings.namePlaceholder')}
          variant="control"
          color="secondaryText"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_NAME_LENGTH}
          savedValue={user.name}
          onSave={name => updateUser(store, { name }, { isAutosave: true })}
          style={styles.name}
        />
      </FormRowLayout>
      <FormRow
        icon="translate"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[user.locale]}
        onPress={pickLanguage}
      />
      <FormRow
        icon="theme-light-dark"
        label={t('settings.appearance')}
        value={t(`settings.appearances.${appearance}`)}
        onPress={pickAppearance}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  name: { width: '60%', minHeight: SIZES.formRow, textAlign: 'right' },
});
