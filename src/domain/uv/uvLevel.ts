export type UvLevel = 'low' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

/** The lowest UV index of each level, on the WHO scale. */
export const UV_LEVEL_MINIMUMS: Record<UvLevel, number> = {
  low: 0,
  moderate: 3,
  high: 6,
  veryHigh: 8,
  extreme: 11,
};

/** A UV value as it is shown: rounded first, then assigned to a level. */
export interface UvReading {
  index: number;
  level: UvLevel;
}

export function getUvReading(uv: number): UvReading {
  const index = Math.round(uv);
  const levelsDescending = ['extreme', 'veryHigh', 'high', 'moderate'] as const;
  const level = levelsDescending.find(name => index >= UV_LEVEL_MINIMUMS[name]) ?? 'low';
  return { index, level };
}

/** Returns the WHO advice tier: UV 0 to 2, 3 to 7, or 8 and over. */
export function getAdviceTier(uv: number): 'minimal' | 'standard' | 'extra' {
  const { index } = getUvReading(uv);
  if (index >= UV_LEVEL_MINIMUMS.veryHigh) {
    return 'extra';
  }
  return index >= UV_LEVEL_MINIMUMS.moderate ? 'standard' : 'minimal';
}
