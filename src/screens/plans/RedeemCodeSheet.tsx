import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_SUBSCRIPTION_CODE_LENGTH } from '../../../server/src/domain/limits';
import type { Tier } from '../../../server/src/domain/tiers';
import { getErrorCode } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useOpenUrl } from '../../hooks/useOpenUrl';

interface RedeemCodeSheetProps {
  /** Only tells which code to get. The code itself decides the tier. */
  selectedTier: Tier;
  initialCode: string;
  onChangeCode: (code: string) => void;
}

export function RedeemCodeSheet({
  selectedTier,
  initialCode,
  onChangeCode,
}: RedeemCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const openUrl = useOpenUrl();
  const upgradeUrl = useSelector(state => state.capabilities?.upgradeUrl);
  const { control, getValues, handleSubmit, setError, formState } = useForm({
    defaultValues: { code: initialCode },
  });
  const tier = t(`plans.tiers.${selectedTier}`);

  const submitForm = handleSubmit(async body => {
    try {
      const grant = await api.sendRequest((client, signal) =>
        client.POST('/account/subscription', { body, signal }),
      );
      showToast({
        message: t('plans.redeemed', {
          tier: t(`plans.tiers.${grant.tier}`),
          count: grant.monthCount,
        }),
      });
      onChangeCode('');
      closeSheet();
    } catch (error) {
      const errorCode = getErrorCode(error);
      const isCodeError = errorCode === 'invalid_code' || errorCode === 'invalid_state';
      setError('code', {
        message: t(isCodeError ? `plans.codeErrors.${errorCode}` : `errors.${errorCode}`),
      });
    }
  });

  return (
    <>
      <SheetHeader title={t('plans.enterCode')} />
      <Text variant="control" color="secondaryText">
        {t(upgradeUrl ? 'plans.codeHint' : 'plans.askOperator', { tier })}
      </Text>
      <FormField
        control={control}
        name="code"
        rules={{
          validate: code => code.trim() !== '' || t('plans.codeRequired'),
          onChange: () => onChangeCode(getValues('code')),
        }}
        label={t('plans.code')}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        maxLength={MAX_SUBSCRIPTION_CODE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
      <Button label={t('plans.redeem')} isLoading={formState.isSubmitting} onPress={submitForm} />
      {upgradeUrl && (
        <TextButton
          label={t('plans.getCode', { tier })}
          icon="open-in-new"
          onPress={() => openUrl(upgradeUrl)}
        />
      )}
    </>
  );
}
