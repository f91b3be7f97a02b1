import { PRICE_DECIMALS } from '@/rules/limits';
import type { Unit } from '@/rules/records';

/** Keeps a figure on one line with its unit. */
export const NO_BREAK = '\u00a0';

export interface Format {
  number(value: number): string;
  distance(value: number, unit: Unit): string;
  /** With a plus or a true minus sign, unless it is 0. */
  change(value: number, unit: Unit): string;
  /** A share that is not all never reads 100%. */
  percent(share: number): string;
  money(amount: number, currency: string | null): string;
  /** A price for one kilometre or mile, with all its decimals. */
  price(amount: number, currency: string | null): string;
  /** 1 reading, 2 readings. */
  count(value: number, noun: string): string;
}

/** @param localeOf Asked when the first number is shown, since loading locale data is slow. */
export function createFormat(localeOf: () => string): Format {
  // A formatter is slow to make on a phone, so each kind is made once.
  const formatters = new Map<string, Intl.NumberFormat>();
  function format(value: number, options: Intl.NumberFormatOptions = {}): string {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Intl.NumberFormat(localeOf(), options);
    formatters.set(key, formatter);
    // Adding 0 turns negative zero into zero.
    return formatter.format(value + 0);
  }

  const inCurrency = (currency: string | null): Intl.NumberFormatOptions =>
    currency ? { style: 'currency', currency } : { minimumFractionDigits: 2 };
  const number = (value: number): string => format(Math.round(value));
  const distance = (value: number, unit: Unit): string => number(value) + NO_BREAK + unit;

  return {
    number,
    distance,
    change(value, unit) {
      const whole = Math.round(value);
      return (whole > 0 ? '+' : whole < 0 ? '−' : '') + distance(Math.abs(whole), unit);
    },
    percent(share) {
      const whole = Math.round(share * 100);
      return format((whole === 100 ? 100 + Math.sign(share - 1) : whole) / 100, {
        style: 'percent',
      });
    },
    money: (amount, currency) => format(Math.round(amount * 100) / 100, inCurrency(currency)),
    price: (amount, currency) =>
      format(amount, {
        ...inCurrency(currency),
        maximumFractionDigits: PRICE_DECIMALS,
        useGrouping: false,
      }),
    count: (value, noun) => `${number(value)} ${noun}${value === 1 ? '' : 's'}`,
  };
}
