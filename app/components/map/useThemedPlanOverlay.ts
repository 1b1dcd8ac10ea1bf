import { useCampusPlanOverlay } from '@/api/campusPlan';
import type { MapOverlay } from '@/device';
import { useTheme } from '@/theme/ThemeProvider';

/** Most plans are white, which glares in the dark theme. */
const DARK_PLAN_OPACITY = 0.7;

export function useThemedPlanOverlay(): MapOverlay | null {
  const overlay = useCampusPlanOverlay();
  const { scheme } = useTheme();
  return overlay && { ...overlay, opacity: scheme === 'dark' ? DARK_PLAN_OPACITY : 1 };
}
