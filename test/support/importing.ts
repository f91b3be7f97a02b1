import { planImport } from '@/transfer/csv/planImport';
import { readLog } from '@/transfer/csv/readLog';

import { aRecord } from './builders';

/** What importing a file would do, in the shape of the samples' `expected.json`. */
export function imported(
  file: string | Uint8Array,
  { answers = {}, record = aRecord(), dropJump = false } = {},
): any {
  const log = readLog(Buffer.from(file), answers);
  if (!log.ok) return log.refusal;

  const plan = planImport(log.value, record, '2026-01-01', dropJump);
  return {
    ...plan,
    unit: log.value.rows[0]?.unit,
    readings: plan.readings.map(({ date, odometer, note }) =>
      note ? [date, odometer, note] : [date, odometer],
    ),
    leftOut: Object.fromEntries(plan.leftOut.map(({ line, reason }) => [line, reason])),
  };
}
