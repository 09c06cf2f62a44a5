import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Share } from '../../api/types';
import { useSelector } from '../../context/WorkspaceProvider';
import { isEmailAddress } from '../../domain/email';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalValue } from '../../hooks/useLocalValue';
import { selectUser } from '../../store/account';
import { selectShares } from '../../store/shares/shareSelectors';
import { type ItemKey, useSharesApi } from './useSharesApi';

interface InvitationFormState {
  email: string;
  role: Share['role'];
  isSending: boolean;
  errorMessage: string | null;
  changeEmail: (email: string) => void;
  changeRole: (role: Share['role']) => void;
  submitForm: () => void;
}

export function useInvitationForm(itemKey: ItemKey): InvitationFormState {
  const { t } = useTranslation();
  const { createShare } = useSharesApi();
  // A swipe dismisses the sheet without a question, so the typed address is stored on the device.
  const [email, setEmail] = useLocalValue({
    key: `invitationDraft.${itemKey.itemId}`,
    defaultValue: '',
  });
  const [role, changeRole] = useState<Share['role']>('editor');
  const [validationMessage, setValidationMessage] = useState<string | null>(null);
  const memberEmails = useSelector(state => [
    selectUser(state).email,
    ...selectShares(state, itemKey.itemId).map(share => share.email),
  ]);
  const invitation = useAsyncAction(
    async (_signal, address: string) => {
      await createShare({ ...itemKey, email: address, role });
      setEmail('');
    },
    { validation_failed: t('signIn.invalidEmail'), rate_limited: t('sharing.rateLimited') },
  );

  const changeEmail = (newEmail: string): void => {
    if (!invitation.isRunning) {
      setEmail(newEmail);
      setValidationMessage(null);
      invitation.cancel();
    }
  };
  const submitForm = (): void => {
    const address = email.trim().toLowerCase();
    if (!isEmailAddress(address)) {
      setValidationMessage(t('signIn.invalidEmail'));
    } else if (memberEmails.includes(address)) {
      setValidationMessage(t('sharing.alreadyMember'));
    } else {
      setValidationMessage(null);
      invitation.run(address);
    }
  };

  return {
    email,
    role,
    isSending: invitation.isRunning,
    errorMessage: validationMessage ?? invitation.errorMessage,
    changeEmail,
    changeRole,
    submitForm,
  };
}
