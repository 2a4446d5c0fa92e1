import { isOverLimit, type NutrientProgress } from '../../../domain/diary/nutrientProgress.ts';
import type { Tone } from '../../design/colors';

const SECONDARY_TONES: readonly Tone[] = ['blue', 'violet', 'teal'];

/** `index` is the nutrient's position among those displayed; 0 is the primary nutrient. */
export function getProgressTone(progress: NutrientProgress, index: number): Tone {
  if (isOverLimit(progress)) return 'overLimit';
  if (index === 0) return 'accent';
  return SECONDARY_TONES[(index - 1) % SECONDARY_TONES.length] ?? 'accent';
}
