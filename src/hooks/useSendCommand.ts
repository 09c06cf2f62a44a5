import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiRequest } from '../api/ApiClient';
import { getErrorCode } from '../api/ApiError';
import { useShowToast } from '../components/ToastProvider';
import { useWorkspace } from '../context/WorkspaceProvider';

interface CommandSender {
  isSending: boolean;
  /** Resolves to whether the server accepted the command. */
  sendCommand: (request: ApiRequest<unknown>) => Promise<boolean>;
}

/** For a request whose result arrives through sync. That can unmount its control, so failures appear in a toast. */
export function useSendCommand(): CommandSender {
  const { t } = useTranslation();
  const { api, syncEngine } = useWorkspace();
  const showToast = useShowToast();
  const [isSending, setIsSending] = useState(false);

  const sendCommand = async (request: ApiRequest<unknown>): Promise<boolean> => {
    setIsSending(true);
    try {
      await syncEngine.flushQueue();
      await api.sendRequest(request);
      return true;
    } catch (error) {
      showToast({ message: t(`errors.${getErrorCode(error)}`) });
      return false;
    } finally {
      setIsSending(false);
    }
  };
  return { isSending, sendCommand };
}
