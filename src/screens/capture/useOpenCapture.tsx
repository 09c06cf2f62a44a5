import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { CaptureSheet } from './CaptureSheet';
import type { CaptureDefaults } from './useCaptureForm';

export function useOpenCapture(): (defaults: CaptureDefaults) => void {
  const openSheet = useOpenSheet();
  return defaults => openSheet(<CaptureSheet defaults={defaults} />);
}
