import { useStore } from 'zustand';
import { useWorkspace } from '../../context/WorkspaceProvider';
import type { SessionState } from '../../sync/RecordingSession';

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useWorkspace().recordingSession.stateStore, selector);
}
