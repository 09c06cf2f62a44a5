import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/ApiError';
import type { Booking } from '../../api/types';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { isEmailAddress } from '../../domain/email';

/** Returns a function that asks and then cancels. It reports in toasts, because success unmounts the booking's row. */
export function useCancelBooking(): (booking: Booking) => Promise<void> {
  const { t } = useTranslation();
  const { api, syncEngine } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useShowToast();

  const sendCancellation = async (id: string): Promise<void> => {
    showToast({ message: t('booking.cancelling') });
    try {
      await syncEngine.flushQueue();
      await api.sendRequest((client, signal) =>
        client.POST('/bookings/{id}/cancel', { params: { path: { id } }, signal }),
      );
      showToast({ message: t('booking.cancelledToast') });
    } catch (error) {
      showToast({
        message: t(`errors.${getErrorCode(error)}`),
        actions: [{ label: t('common.retry'), onPress: () => sendCancellation(id) }],
      });
    }
  };

  return async ({ id, guestContact }) => {
    const isConfirmed = await confirm({
      title: t('booking.cancelTitle'),
      message: t(
        isEmailAddress(guestContact) ? 'booking.cancelWithMail' : 'booking.cancelWithoutMail',
        { contact: guestContact },
      ),
      confirmLabel: t('booking.cancel'),
      cancelLabel: t('booking.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendCancellation(id);
    }
  };
}
