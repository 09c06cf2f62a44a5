import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useCloseSheet } from '../../components/sheet/sheetContexts';

/** Closes the enclosing sheet when another screen opens, since the sheet would cover it. */
export function useCloseOnNavigation(): void {
  const container = use(NavigationContainerRefContext);
  const closeSheet = useCloseSheet();
  useEffect(() => {
    const routeKey = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== routeKey) {
        closeSheet();
      }
    });
  }, [container, closeSheet]);
}
