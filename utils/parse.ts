import { PRICE_DECIMALS } from '@/rules/limits';
import { accept, type Outcome, refuse } from '@/rules/outcome';

/** The zero of each script whose digits a number pad types. The other nine follow it. */
const ZEROS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0e50,
  0x0ed0, 0x0f20, 0x1040, 0x17e0,
];

/** Groups of three, or India's twos before a last three, with one mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([ .,'])\d{3}(\1\d{3})*$|^[1-9]\d?([ ,])(\d{2}\3)+\d{3}$/;

/** Rewrites any script's digits, spaces and number marks in ASCII, and trims. */
export function toAsciiNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[’ʼ]/g, "'")
    .replace(/[\u066c\u060c]/g, ',')
    .replace(/\u066b/g, '.')
    .replace(/[\u0660-\u17e9]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((each) => code >= each && code <= each + 9);
      return zero === undefined ? character : String(code - zero);
    })
    .trim();
}

/** A whole number with any usual grouping, in any locale. Null for anything else, such as 12345.6. */
export function parseWholeNumber(text: string): number | null {
  const typed = toAsciiNumber(text);
  return /^\d+$/.test(typed) || GROUPED.test(typed) ? Number(typed.replace(/\D/g, '')) : null;
}

/** A price with a dot or a comma as its decimal mark. */
export function parsePrice(text: string): Outcome<number, 'not-a-price' | 'too-many-decimals'> {
  const typed = toAsciiNumber(text).replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(typed)) return refuse('not-a-price');

  const decimals = typed.split('.')[1]?.replace(/0+$/, '') ?? '';
  return decimals.length > PRICE_DECIMALS ? refuse('too-many-decimals') : accept(Number(typed));
}
