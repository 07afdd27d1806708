export type ConditionCode = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Pilot braking action per runway condition code. The matrix defines none for code 6, a dry runway. */
export const BRAKING_ACTION_LABELS: Record<ConditionCode, string> = {
  6: 'As dry',
  5: 'Good',
  4: 'Good to medium',
  3: 'Medium',
  2: 'Medium to poor',
  1: 'Poor',
  0: 'Less than poor',
};
