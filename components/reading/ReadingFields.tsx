import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import { MAX_NOTE_LENGTH } from '@/rules/limits';
import type { Unit } from '@/rules/records';
import type { TimelineRefusal } from '@/rules/timeline';

import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';
import { type ConflictLinks, conflictProblem } from './conflictProblem';

interface ReadingFieldsProps extends ConflictLinks {
  unit: Unit;
  conflict: TimelineRefusal | null;
  onSubmit: () => void;
}

export function ReadingFields({
  unit,
  conflict,
  onSubmit,
  ...links
}: ReadingFieldsProps): ReactNode {
  const words = useWording();
  const problem = conflict ? conflictProblem(conflict, unit, words, links) : undefined;
  const isAboutDate = conflict?.kind === 'future-date';

  return (
    <>
      <TextField
        name="odometer"
        label="Odometer"
        variant="figure"
        autoFocus
        inputMode="numeric"
        suffix={unit}
        problem={isAboutDate ? undefined : problem}
        onSubmitEditing={onSubmit}
      />
      <DateField
        name="date"
        label="Date"
        suggestion={words.today}
        latest={words.today}
        problem={isAboutDate ? problem : undefined}
      />
      <TextField
        name="note"
        label="Note"
        variant="paragraph"
        optional
        limit={MAX_NOTE_LENGTH}
        placeholder="Service, holiday, new tyres…"
      />
    </>
  );
}
