import type { Day } from '@/rules/calendar';
import { findJump, type Jump } from '@/rules/jump';
import { MAX_NOTE_LENGTH, MAX_ODOMETER } from '@/rules/limits';
import { shortenNote } from '@/rules/note';
import type { Point, Unit, VehicleRecord } from '@/rules/records';
import { comparePoints, isBelowLeaseStart } from '@/rules/timeline';

import { longestRun } from './longestRun';
import type { Log, LogRow, RowFault } from './readLog';

const KM_PER: Record<Unit, number> = { km: 1, mi: 1.609344 };

export type LeftOutReason =
  | RowFault
  | 'future date'
  | 'too high'
  | 'below the lease start'
  | 'repeat'
  | 'already logged'
  | 'contradicts the history'
  | 'breaks the order'
  | 'implausible jump';

export interface LeftOut {
  line: number;
  reason: LeftOutReason;
  /** What the row said, if it could be read. */
  point?: Point;
}

export interface ImportPlan {
  /** In timeline order. */
  readings: LogRow[];
  /** In the file's order. */
  leftOut: LeftOut[];
  shortenedNotes: number;
  /** The newest row looks like a typing slip, and no later one is there to contradict it. */
  jump: (Jump & { row: LogRow }) | null;
}

/** Rewrites a log's odometers in another unit. */
export function convertLog(log: Log, unit: Unit): Log {
  const rows = log.rows.map((row) => ({
    ...row,
    unit,
    odometer: Math.round((row.odometer * KM_PER[row.unit ?? unit]) / KM_PER[unit]),
  }));
  return { ...log, rows };
}

/** Which rows can join a vehicle's readings. Those all stay, and the fewest rows are left out. */
export function planImport(
  log: Log,
  record: VehicleRecord,
  today: Day,
  dropJump = false,
): ImportPlan {
  const leftOut: LeftOut[] = [...log.faults];
  const leaveOut = (row: LogRow, reason: LeftOutReason): void => {
    leftOut.push({ line: row.line, reason, point: row });
  };

  const fitting = rowsThatFit(log.rows, record, today, leaveOut);
  // Each of these rows agrees with every stored reading, so the longest run holds all of those.
  const timeline = longestRun<Point>([...record.readings, ...fitting].sort(comparePoints));
  const kept = new Set(timeline);

  const last = fitting.findLast((row) => row === timeline.at(-1));
  const jump = last && findJump(last, timeline.slice(0, -1), record.lease);

  const readings: LogRow[] = [];
  for (const row of fitting) {
    if (!kept.has(row)) leaveOut(row, 'breaks the order');
    else if (row === last && jump && dropJump) leaveOut(row, 'implausible jump');
    else readings.push(row);
  }

  return {
    readings: readings.map((row) => ({ ...row, note: row.note && shortenNote(row.note) })),
    leftOut: leftOut.sort((a, b) => a.line - b.line),
    shortenedNotes: readings.filter(({ note }) => note && note.length > MAX_NOTE_LENGTH).length,
    jump: last && jump ? { ...jump, row: last } : null,
  };
}

/** The rows that each obey every rule beside the stored readings, in order and without repeats. */
function rowsThatFit(
  rows: readonly LogRow[],
  { lease, readings }: VehicleRecord,
  today: Day,
  leaveOut: (row: LogRow, reason: LeftOutReason) => void,
): LogRow[] {
  const fitting: LogRow[] = [];
  let slot = 0;

  for (const row of [...rows].sort((a, b) => comparePoints(a, b) || a.line - b.line)) {
    while (comparePoints(readings[slot] ?? row, row) < 0) slot += 1;
    const [earlier, later, twin] = [readings[slot - 1], readings[slot], fitting.at(-1)];

    if (later && comparePoints(later, row) === 0) leaveOut(row, 'already logged');
    else if (row.date > today) leaveOut(row, 'future date');
    else if (row.odometer > MAX_ODOMETER) leaveOut(row, 'too high');
    else if (isBelowLeaseStart(row, lease)) leaveOut(row, 'below the lease start');
    else if (row.odometer < (earlier ?? row).odometer || row.odometer > (later ?? row).odometer) {
      leaveOut(row, 'contradicts the history');
    } else if (twin && comparePoints(twin, row) === 0) {
      twin.note ??= row.note;
      leaveOut(row, 'repeat');
    } else fitting.push({ ...row });
  }
  return fitting;
}
