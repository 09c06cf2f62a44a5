import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { reconcileReminders } from './reconcileReminders';

/**
 * Cancels every reminder once nobody is signed in. The workspace cannot do so when it unmounts,
 * because Android also unmounts it when the user closes the app.
 */
export function useCancelReminders(): void {
  const { pushService } = useServices();
  useEffect(() => {
    reconcileReminders(pushService, []);
  }, [pushService]);
}
