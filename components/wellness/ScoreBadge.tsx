import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import { calculateWellbeingScore } from '@/domain/wellbeing';
import type { WellbeingLog } from '@/types/planner';

const MIN_SUCCESS_SCORE = 65;
const MIN_WARNING_SCORE = 40;

function getScoreTone(score: number): Tone {
  if (score >= MIN_SUCCESS_SCORE) return 'success';
  return score >= MIN_WARNING_SCORE ? 'warning' : 'danger';
}

export function ScoreBadge({ log }: { log: WellbeingLog }): ReactNode {
  const score = calculateWellbeingScore(log);
  return <Badge label={`Score ${score}`} tone={getScoreTone(score)} />;
}
