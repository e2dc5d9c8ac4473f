const GRADES = {
  perfect: { name: 'perfect', tone: 'good', icon: 'trophy' },
  good: { name: 'good', tone: 'cyan', icon: 'trending-up' },
  poor: { name: 'poor', tone: 'orange', icon: 'flask' },
} as const;

const GOOD_SHARE = 0.7;

/** How a score is greeted and coloured. */
export function gradeOf(correct: number, total: number): (typeof GRADES)[keyof typeof GRADES] {
  if (correct === total) return GRADES.perfect;
  return correct / total >= GOOD_SHARE ? GRADES.good : GRADES.poor;
}
