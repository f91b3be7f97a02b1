import type { ReactNode } from 'react';

import type { ImportChoices, UnitQuestion } from '@/actions/csv';
import { UNIT_WORDS } from '@/constants/words';
import { useWording, type Wording } from '@/hooks/useWording';
import type { Unit } from '@/rules/records';
import type { Question, Topic } from '@/transfer/csv/question';

import { Announced } from '../ui/Announced';
import { Headline } from '../ui/Headline';
import { RowButton } from '../ui/RowButton';

interface Asked {
  title: string;
  message: string;
  options: { title: string; detail: string; choice: ImportChoices }[];
}

const TOPICS: Record<Topic, Omit<Asked, 'options'>> = {
  car: { title: 'Which car is it?', message: 'This file holds readings of several cars.' },
  'date order': {
    title: 'Day or month first?',
    message: 'Every date in this file can be read both ways.',
  },
  'date column': {
    title: 'Which column is the date?',
    message: 'Choose the day on which the odometer was read.',
  },
  'odometer column': {
    title: 'Which column is the odometer?',
    message:
      'Choose the car’s total distance, not the length of a trip. If none is, this file has no readings.',
  },
};

function askAboutFile({ topic, options }: Question): Asked {
  return {
    ...TOPICS[topic],
    options: options.map(({ answer, label, examples }) => ({
      title: label,
      detail: examples.join('\n'),
      choice: { [topic]: answer },
    })),
  };
}

function askAboutUnit(
  { unit, odometer, converted }: UnitQuestion,
  ours: Unit,
  words: Wording,
): Asked {
  const becomes = (value: number): string =>
    `${words.number(odometer)} becomes ${words.distance(value, ours)}`;
  return {
    title: `This file is in ${UNIT_WORDS[unit].many}`,
    message: `This vehicle counts in ${UNIT_WORDS[ours].many}. If that is wrong, change its unit under Edit vehicle first.`,
    options: [
      {
        title: `Convert to ${UNIT_WORDS[ours].many}`,
        detail: becomes(converted),
        choice: { otherUnit: 'convert' },
      },
      { title: 'Keep the numbers', detail: becomes(odometer), choice: { otherUnit: 'keep' } },
    ],
  };
}

interface ImportQuestionProps {
  question: Question | UnitQuestion;
  unit: Unit;
  onDecide: (choice: ImportChoices) => void;
}

export function ImportQuestion({ question, unit, onDecide }: ImportQuestionProps): ReactNode {
  const words = useWording();
  const { options, ...headline } =
    question.kind === 'question' ? askAboutFile(question) : askAboutUnit(question, unit, words);

  return (
    <>
      <Announced text={headline.title} className="py-4">
        <Headline icon="help" iconSize={56} {...headline} />
      </Announced>
      {options.map(({ choice, ...row }, index) => (
        <RowButton key={index} {...row} onPress={() => onDecide(choice)} />
      ))}
    </>
  );
}
