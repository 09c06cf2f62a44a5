import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { type CaptureDefaults, CaptureSheet } from './CaptureSheet';

export function useOpenCapture(): (defaults: CaptureDefaults) => void {
  const openSheet = useOpenSheet();
  return defaults => openSheet(<CaptureSheet defaults={defaults} />);
}
