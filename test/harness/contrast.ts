import { blend, wcagContrast } from 'culori';

/** Returns the WCAG contrast of `color` over `backgrounds`, listed from the farthest to the nearest. */
export function getContrastRatio(color: string, backgrounds: string[]) {
  return wcagContrast(color, blend(backgrounds));
}
