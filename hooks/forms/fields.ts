import * as v from 'valibot';

import { isDay } from '@/rules/calendar';
import { MAX_ODOMETER, MAX_PRICE, PRICE_DECIMALS } from '@/rules/limits';
import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { Format } from '@/utils/format';
import { parsePrice, parseWholeNumber } from '@/utils/parse';

/** Reads what was typed into one field, or refuses with the message to show beside it. */
export type FieldReader<Value> = (typed: string) => Outcome<Value, string>;

/** A reader as a schema. Text is trimmed first. */
export function field<Value>(read: FieldReader<Value>): v.GenericSchema<string, Value> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const outcome = read(dataset.value.trim());
      if (outcome.ok) return outcome.value;
      addIssue({ message: outcome.refusal });
      return NEVER;
    }),
  );
}

export function required<Value>(missing: string, read: FieldReader<Value>): FieldReader<Value> {
  return (typed) => (typed ? read(typed) : refuse(missing));
}

export function optional<Value>(read: FieldReader<Value>): FieldReader<Value | null> {
  return (typed) => (typed ? read(typed) : accept(null));
}

export function text(maxLength: number): FieldReader<string> {
  return (typed) =>
    typed.length > maxLength ? refuse(`Use ${maxLength} characters or fewer`) : accept(typed);
}

export function day(missing: string): FieldReader<string> {
  return (typed) => (isDay(typed) ? accept(typed) : refuse(missing));
}

export function distance(format: Format, least = 0): FieldReader<number> {
  return (typed) => {
    const value = parseWholeNumber(typed);
    if (value === null) return refuse('Enter a whole number');
    if (value < least) return refuse(`Enter ${least} or more`);
    return value > MAX_ODOMETER
      ? refuse(`Enter ${format.number(MAX_ODOMETER)} or less`)
      : accept(value);
  };
}

export function price(format: Format): FieldReader<number> {
  const messages = {
    'not-a-price': `Enter a number, such as ${format.price(0.15, null)} for 15 cents or pence`,
    'too-many-decimals': `Use ${PRICE_DECIMALS} decimals or fewer`,
  };
  return (typed) => {
    const parsed = parsePrice(typed);
    if (!parsed.ok) return refuse(messages[parsed.refusal]);
    return parsed.value > MAX_PRICE ? refuse(`Enter ${format.number(MAX_PRICE)} or less`) : parsed;
  };
}

export const currency: FieldReader<string> = (typed) =>
  /^[a-z]{3}$/i.test(typed)
    ? accept(typed.toUpperCase())
    : refuse('Enter a three-letter code, such as EUR');
