import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `listener` when the screen that was on top at mount is covered or removed. */
export function useRouteChange(listener: () => void): void {
  const container = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const routeKey = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== routeKey) {
        handleChange();
      }
    });
  }, [container]);
}
