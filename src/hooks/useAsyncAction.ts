import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ErrorCode, getErrorCode } from '../api/ApiError';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Cancels a run in progress. It never rejects: a failure becomes `errorCode`. */
  run: (...parameters: Parameters) => Promise<void>;
  /** Also clears the error. */
  cancel: () => void;
  isRunning: boolean;
  errorCode: ErrorCode | null;
  errorMessage: string | null;
}

const IDLE_STATE = { isRunning: false, errorCode: null };

/**
 * The progress and error state of an action that needs the network. Unmounting cancels it.
 * `errorMessages` replace the general messages of their codes.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (signal: AbortSignal, ...parameters: Parameters) => Promise<unknown>,
  errorMessages: Partial<Record<ErrorCode, string>> = {},
): AsyncAction<Parameters> {
  const { t } = useTranslation();
  const [state, setState] = useState<{ isRunning: boolean; errorCode: ErrorCode | null }>(
    IDLE_STATE,
  );
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const run = async (...parameters: Parameters): Promise<void> => {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setState({ isRunning: true, errorCode: null });
    const errorCode = await action(signal, ...parameters).then(() => null, getErrorCode);
    if (!signal.aborted) {
      setState({ isRunning: false, errorCode });
    }
  };
  const cancel = (): void => {
    controller.current?.abort();
    setState(IDLE_STATE);
  };
  const { errorCode } = state;
  const errorMessage = errorCode && (errorMessages[errorCode] ?? t(`errors.${errorCode}`));
  return { ...state, run, cancel, errorMessage };
}
