import { accept, type Outcome, refuse } from '@/rules/outcome';
import { formatDay } from '@/utils/dates';

import { DATE_ORDERS, type DateOrder } from './dateCell';
import type { Entry } from './entries';
import { type Answers, EXAMPLES_SHOWN, type Question } from './question';
import type { Table } from './tables';

/** A pattern such as `M/d/yyyy` or `jj/mm/aaaa`, in a header or in an export's preamble. */
const PATTERNS: Record<DateOrder, RegExp> = {
  'day first': /\b[djtg]{1,2}[-/.]mm?[-/.][yaj]{2,4}\b/i,
  'month first': /\bmm?[-/.]dd?[-/.]y{2,4}\b/i,
};

/** Whether 01/02/2025 is in January or February, from the other dates or from what the file says. */
export function findDateOrder(
  entries: readonly Entry[],
  tables: readonly Table[],
  answers: Answers,
): Outcome<DateOrder, Question> {
  const ambiguous = entries.filter(
    ({ date }) =>
      date?.['day first'] && date['month first'] && date['day first'] !== date['month first'],
  );
  const openings = tables.flatMap(({ header, rows }) => [header, rows[0]?.cells ?? []]).flat();

  const clues: ((order: DateOrder) => boolean)[] = [
    (order) => order === answers['date order'],
    (order) => entries.some(({ date }) => date?.[order] && DATE_ORDERS.some((each) => !date[each])),
    (order) => openings.some((cell) => PATTERNS[order].test(cell)),
    // Wherever dates are written with dots, the day comes first.
    (order) => order === 'day first' && ambiguous.every(({ dateText }) => /^\d+\./.test(dateText)),
  ];
  for (const clue of clues) {
    const [order, rival] = DATE_ORDERS.filter(clue);
    if (order && !rival) return accept(order);
  }

  const options = DATE_ORDERS.map((order) => ({
    answer: order,
    label: order === 'day first' ? 'Day first' : 'Month first',
    examples: ambiguous
      .slice(0, EXAMPLES_SHOWN)
      .map(({ dateText, date }) => `${dateText} is ${formatDay(date?.[order] ?? '')}`),
  }));
  return refuse({ kind: 'question', topic: 'date order', options });
}
