import { unparse } from 'papaparse';

import type { VehicleRecord } from '@/rules/records';

import { writeNoteCell } from './noteCell';

/** Without it, Excel reads UTF-8 as its own legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';

/** A vehicle's readings as CSV, oldest first. */
export function writeLog({ vehicle, readings }: VehicleRecord): string {
  const table = unparse([
    ['Date', `Odometer (${vehicle.unit})`, 'Note'],
    ...readings.map(({ date, odometer, note }) => [date, odometer, writeNoteCell(note ?? '')]),
  ]);
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
