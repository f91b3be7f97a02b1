import type { ReactNode } from 'react';

import type { ImportChoices, ImportPreview } from '@/actions/csv';
import { useWording } from '@/hooks/useWording';
import { MAX_NOTE_LENGTH } from '@/rules/limits';
import type { Unit } from '@/rules/records';
import { formatDay } from '@/utils/dates';

import { Fact } from '../ui/Fact';
import { HeroCard } from '../ui/HeroCard';
import { Labelled } from '../ui/Labelled';
import { Notice } from '../ui/Notice';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';
import { LeftOutRows } from './LeftOutRows';

interface ImportSummaryProps {
  preview: ImportPreview;
  unit: Unit;
  onDecide: (choice: ImportChoices) => void;
}

export function ImportSummary({ preview, unit, onDecide }: ImportSummaryProps): ReactNode {
  const words = useWording();
  const { readings, leftOut, shortenedNotes, jump } = preview;
  const [first, last] = [readings[0], readings.at(-1)];
  const isJumpDropped = leftOut.some(({ reason }) => reason === 'implausible jump');

  return (
    <>
      <HeroCard>
        <Labelled label="New readings">
          <Text variant="hero">{words.number(readings.length)}</Text>
        </Labelled>
        <Rule />
        {first && last ? (
          <>
            <Fact
              label={`From ${formatDay(first.date)}`}
              value={words.distance(first.odometer, unit)}
            />
            <Fact
              label={`To ${formatDay(last.date)}`}
              value={words.distance(last.odometer, unit)}
            />
          </>
        ) : (
          <Text color="soft">This file has nothing new to import.</Text>
        )}
      </HeroCard>
      {jump && (
        <Notice
          icon="speedometer"
          title={`Line ${jump.row.line} is an implausible jump`}
          message={`${words.distance(jump.row.odometer, unit)} means ${words.distance(jump.rise, unit)} in ${words.count(jump.days, 'day')}. If it is a slip, it would block your next readings.`}
          action={{
            label: isJumpDropped ? 'Keep it after all' : 'Leave it out',
            onPress: () => onDecide({ dropJump: !isJumpDropped }),
          }}
        />
      )}
      {shortenedNotes > 0 && (
        <Notice
          tone="neutral"
          icon="cut"
          title={`${words.count(shortenedNotes, 'note')} will be shortened`}
          message={`A note holds up to ${MAX_NOTE_LENGTH} characters.`}
        />
      )}
      {leftOut.length > 0 && <LeftOutRows rows={leftOut} unit={unit} />}
    </>
  );
}
