import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../server/src/domain/limits';
import { MAX_MCP_TOKEN_COUNT } from '../../../server/src/domain/mcp-tokens';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { TokenPermissions } from './TokenPermissions';

interface TokenLabelStepProps {
  onCreated: (credentials: Schemas['McpCredentials']) => void;
}

export function TokenLabelStep({ onCreated }: TokenLabelStepProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { label: '' } });
  const creation = useAsyncAction(
    async (_signal, body: { label: string }) =>
      onCreated(
        await api.sendRequest((client, signal) => client.POST('/mcp/tokens', { body, signal })),
      ),
    { invalid_state: t('mcp.tooManyTokens', { limit: MAX_MCP_TOKEN_COUNT }) },
  );
  useDiscardGuard(formState.isDirty);

  const submitForm = (): void => {
    if (!creation.isRunning) {
      handleSubmit(values => creation.run(values))();
    }
  };

  return (
    <Screen
      title={t('mcp.newToken')}
      leading="close"
      footer={
        <Button
          isWide
          label={t('mcp.create')}
          isLoading={creation.isRunning}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        <FormField
          control={control}
          name="label"
          rules={{ validate: label => label.trim() !== '' || t('mcp.labelRequired') }}
          label={t('mcp.label')}
          placeholder={t('mcp.labelPlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        {creation.errorMessage !== null && <Notice message={creation.errorMessage} />}
        <TokenPermissions />
      </ScreenScrollView>
    </Screen>
  );
}
