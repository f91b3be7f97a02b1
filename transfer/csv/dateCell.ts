import { addDays, type Day, isDay } from '@/rules/calendar';
import { toAsciiNumber } from '@/utils/parse';
import { fold } from '@/utils/text';

export const DATE_ORDERS = ['day first', 'month first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a cell means under each order: the same day if it can be read in only one way. */
export type DateCell = Record<DateOrder, Day | null>;

/** Each month's names in English, French, German, Spanish, Italian and Dutch. */
const MONTHS = [
  'january janvier januar janner enero gennaio januari',
  'february fevrier februar febrero febbraio februari',
  'march mars marz maerz mrz marzo maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio mei',
  'june juin juni junio giugno',
  'july juillet juli julio luglio',
  'august aout agosto augustus',
  'september septembre septiembre settembre',
  'october octobre oktober octubre ottobre',
  'november novembre noviembre',
  'december decembre dezember diciembre dicembre',
].map((names) => names.split(' '));

const MAX_LENGTH = 60;
const TIME =
  /\d{1,2}(:\d\d|h\d\d)(:\d\d([.,]\d+)?)?\s*([ap]\.?\s?m\.?)?\s*(z|utc|gmt)?([+-]\d\d?:?(\d\d)?)?/;
const COMPACT = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?:[t _]?\d{4,6}z?)?$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

/** Null for a cell that is not written as a date. A date that does not exist has no day. */
export function readDateCell(cell: string): DateCell | null {
  if (cell.length > MAX_LENGTH) return null;
  if (isDay(cell)) return certain(cell);

  const text = fold(toAsciiNumber(cell)).replace(TIME, ' ').trim();
  const numbers = COMPACT.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;

  if (numbers.length === 2) {
    const month = monthNamedIn(text);
    const [day, year] = first.length === 4 ? [second, first] : [first, second];
    return month && isShort(day) && isYear(year) ? certain(toDay(year, month, day)) : null;
  }
  if (numbers.length !== 3 || !isShort(second)) return null;
  if (first.length === 4 && isShort(third)) return certain(toDay(first, second, third));
  if (!isShort(first) || !isYear(third)) return null;
  return { 'day first': toDay(third, second, first), 'month first': toDay(third, first, second) };
}

/** In a column known to hold dates, a bare number is a spreadsheet's count of days. */
export function readDateColumnCell(cell: string): DateCell | null {
  const serial = /^([34]\d{4})([.,]\d+)?$/.exec(cell)?.[1];
  return serial ? certain(addDays(SPREADSHEET_DAY_ZERO, Number(serial))) : readDateCell(cell);
}

const certain = (day: Day | null): DateCell => ({ 'day first': day, 'month first': day });
const isShort = (number: string): boolean => number.length <= 2;
const isYear = (number: string): boolean => number.length === 2 || number.length === 4;

/** The last word that begins a month's name: a weekday, such as "mar." for mardi, comes first. */
function monthNamedIn(text: string): string | undefined {
  return (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1)
    .findLast((month) => month > 0)
    ?.toString();
}

function toDay(year: string, month: string, dayOfMonth: string): Day | null {
  const century = year.length === 4 ? '' : year < '70' ? '20' : '19';
  const day = `${century}${year}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}
