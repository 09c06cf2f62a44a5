import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/ServicesContext';
import { normalizeServerUrl } from '../../domain/serverUrl';

export function ServerAddressSheet(): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { connectivity } = useServices();
  const { serverUrl, updatePreferences } = usePreferences();
  const { control, handleSubmit } = useForm({ defaultValues: { address: serverUrl } });
  const submitForm = handleSubmit(async ({ address }) => {
    updatePreferences({ serverUrl: normalizeServerUrl(address) ?? serverUrl });
    closeSheet();
    // Any host name can resolve to a local address.
    await connectivity.requestLocalNetworkAccess();
  });

  return (
    <>
      <SheetHeader title={t('signIn.serverTitle')} />
      <Text variant="control" color="secondaryText">
        {t('signIn.serverHint')}
      </Text>
      <FormField
        control={control}
        name="address"
        rules={{
          validate: address => normalizeServerUrl(address) !== null || t('signIn.invalidServer'),
        }}
        label={t('signIn.server')}
        placeholder="https://daykeel.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}
