import type { LeaseFigures, Pace } from '@/rules/figures';
import type { LeaseStanding } from '@/rules/standing';
import { formatDay } from '@/utils/dates';

import type { ChipProps } from '../ui/Chip';

/** Green and red never come alone: each has its arrow and its word. */
export interface Mark extends ChipProps {
  tone: 'under' | 'over';
}

export function markOf(isOver: boolean, limit: 'pace' | 'target' | 'cap'): Mark {
  return isOver
    ? { tone: 'over', icon: 'arrow-up', label: `Over ${limit}` }
    : { tone: 'under', icon: 'arrow-down', label: `Under ${limit}` };
}

export function paceMark({ overPace, gap }: Pace): Mark {
  const isLevel = !overPace && Math.round(gap) === 0;
  return isLevel
    ? { tone: 'under', icon: 'checkmark', label: 'On pace' }
    : markOf(overPace, 'pace');
}

/** Past the cap, or with no time left, pace is no longer the point. */
export function figuresMark(figures: LeaseFigures): Mark {
  const isOverCap = figures.remaining < 0;
  return isOverCap || figures.daysLeft === 0 ? markOf(isOverCap, 'cap') : paceMark(figures);
}

/** Neutral until there is a reading to judge: never green. */
export function verdictChip({ lease, state, verdict }: LeaseStanding): ChipProps {
  if (verdict) return figuresMark(verdict);
  if (state === 'not started') {
    return { tone: 'neutral', icon: 'calendar', label: `Starts on ${formatDay(lease.startDate)}` };
  }
  return { tone: 'neutral', icon: 'help-circle', label: 'No reading yet' };
}
