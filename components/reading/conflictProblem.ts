import type { Point, Reading, Unit } from '@/rules/records';
import type { TimelineRefusal } from '@/rules/timeline';
import { formatDay } from '@/utils/dates';
import type { Format } from '@/utils/format';

import type { Problem } from '../form/Field';

export interface ConflictLinks {
  onEditReading: (reading: Reading) => void;
  onEditLease: () => void;
}

/** Names what a reading clashes with, and offers to open it. */
export function conflictProblem(
  conflict: TimelineRefusal,
  unit: Unit,
  format: Format,
  links: ConflictLinks,
): Problem {
  const name = ({ odometer, date }: Point): string =>
    `${format.distance(odometer, unit)} on ${formatDay(date)}`;

  switch (conflict.kind) {
    case 'future-date':
      return { message: 'A reading cannot be dated in the future.' };
    case 'below-lease-start':
      return {
        message: `This is less than the odometer at contract start, ${name(conflict.start)}.`,
        action: { label: 'Edit the lease', onPress: links.onEditLease },
      };
    default: {
      const clash =
        conflict.kind === 'above-later' ? 'more than your later' : 'less than your earlier';
      return {
        message: `This is ${clash} reading of ${name(conflict.neighbour)}.`,
        action: {
          label: 'Edit that reading',
          onPress: () => links.onEditReading(conflict.neighbour),
        },
      };
    }
  }
}
