import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import type { Session } from '../api/types';
import { LaunchScreen } from '../components/LaunchScreen';
import { hasSameItems } from '../domain/collections';
import type { WorkspaceState } from '../store/workspaceStore';
import { openWorkspace, type Workspace } from '../sync/openWorkspace';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionProvider';

const WorkspaceContext = createContext<Workspace | null>(null);

/** Renders `children` once the cache is loaded, so that their first frame shows data. */
export function WorkspaceProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactNode {
  const services = useServices();
  const { endSession } = useSession();
  const { showBoundary } = useErrorBoundary();
  const [workspace, setWorkspace] = useState<Workspace | null>(null);

  useEffect(() => {
    const opening = openWorkspace(services, session, endSession);
    opening.then(setWorkspace, showBoundary);
    // Closing is asynchronous, so edits that unmounting screens save are still written.
    return () => {
      opening.then(openedWorkspace => openedWorkspace.close(), showBoundary);
    };
  }, [services, session, endSession, showBoundary]);

  return workspace ? (
    <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
  ) : (
    <LaunchScreen />
  );
}

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceProvider');
}

/** Re-renders when the selected value changes. Arrays and objects are compared one level deep. */
export function useSelector<Value>(selector: (state: WorkspaceState) => Value): Value {
  const selectionRef = useRef<{ value: Value }>(null);
  return useStore(useWorkspace().store, state => {
    const value = selector(state);
    if (!selectionRef.current || !isShallowEqual(selectionRef.current.value, value)) {
      selectionRef.current = { value };
    }
    return selectionRef.current.value;
  });
}

function isShallowEqual<Value>(left: Value, right: Value): boolean {
  // zustand's shallow copies both arrays into Maps, which is slow for a thousand tasks.
  return Array.isArray(left) && Array.isArray(right)
    ? hasSameItems(left, right)
    : shallow(left, right);
}
