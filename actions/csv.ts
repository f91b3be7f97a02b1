import { randomUUID } from 'expo-crypto';

import { localDay } from '@/rules/calendar';
import { serialiseDocument } from '@/rules/document';
import { MAX_CSV_BYTES } from '@/rules/limits';
import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { Reading, Unit, VehicleRecord } from '@/rules/records';
import { inTimelineOrder, isConsistent } from '@/rules/timeline';
import type { Services } from '@/services';
import { convertLog, type ImportPlan, planImport } from '@/transfer/csv/planImport';
import type { Answers, Question } from '@/transfer/csv/question';
import { type LogRefusal, readLog } from '@/transfer/csv/readLog';
import { writeLog } from '@/transfer/csv/writeLog';

import { attempt, type Attempted } from './attempt';
import { type FileFailed, type IncomingFile, pickFile, shareFile } from './files';

export interface ImportChoices extends Answers {
  /** What to do with a file in the other unit. */
  otherUnit?: 'convert' | 'keep';
  dropJump?: boolean;
}

/** The file is in the other unit. `odometer` is one of its values, `converted` the same in ours. */
export interface UnitQuestion {
  kind: 'other-unit';
  unit: Unit;
  odometer: number;
  converted: number;
}

export interface ImportPreview extends Omit<ImportPlan, 'readings'> {
  kind: 'preview';
  readings: Reading[];
}

export type ImportStep = Question | UnitQuestion | ImportPreview;

export function exportReadings(
  services: Services,
  record: VehicleRecord,
): Promise<Outcome<void, FileFailed>> {
  return shareFile(services, record.vehicle.plate, { type: 'csv', text: writeLog(record) });
}

export function pickLog(
  services: Services,
): Promise<Outcome<IncomingFile | null, { kind: 'csv-too-large' } | FileFailed>> {
  return pickFile(services, MAX_CSV_BYTES, { kind: 'csv-too-large' });
}

/** The next question that a file raises or, when there is none left, what importing it would do. */
export function previewImport(
  services: Services,
  ...file: Parameters<typeof nextImportStep>
): Promise<ReturnType<typeof nextImportStep> | Outcome<never, FileFailed>> {
  return attempt(services, 'file-failed', async () => nextImportStep(...file));
}

function nextImportStep(
  record: VehicleRecord,
  file: IncomingFile,
  choices: ImportChoices,
): Outcome<ImportStep, LogRefusal | { kind: 'import-too-large' }> {
  const read = readLog(file.bytes, choices);
  if (!read.ok)
    return read.refusal.kind === 'question' ? accept(read.refusal) : refuse(read.refusal);

  const { unit } = record.vehicle;
  const foreign = read.value.rows.findLast((row) => row.unit && row.unit !== unit);
  if (foreign?.unit && !choices.otherUnit) {
    const [converted = foreign] = convertLog({ rows: [foreign], faults: [] }, unit).rows;
    const { odometer } = foreign;
    return accept({
      kind: 'other-unit',
      unit: foreign.unit,
      odometer,
      converted: converted.odometer,
    });
  }

  const now = new Date();
  const stamp = now.toISOString();
  const log = choices.otherUnit === 'convert' ? convertLog(read.value, unit) : read.value;
  const plan = planImport(log, record, localDay(now), choices.dropJump);
  const readings = plan.readings.map(({ date, odometer, note }) => ({
    id: randomUUID(),
    date,
    odometer,
    note,
    createdAt: stamp,
    updatedAt: stamp,
  }));

  const fits = serialiseDocument(
    { ...record, readings: [...record.readings, ...readings] },
    record,
  );
  return fits.ok
    ? accept({ ...plan, kind: 'preview', readings })
    : refuse({ kind: 'import-too-large' });
}

/** Adds a preview's readings in one write: all of them, or none. */
export function importReadings(
  services: Services,
  vehicleId: string,
  preview: ImportPreview,
): Attempted<VehicleRecord, { kind: 'preview-outdated' }> {
  return attempt(services, 'write-failed', () =>
    services.readings.write<{ kind: 'preview-outdated' }>(vehicleId, (record) => {
      const readings = inTimelineOrder([...record.readings, ...preview.readings]);
      return isConsistent({ ...record, readings })
        ? accept(readings)
        : refuse({ kind: 'preview-outdated' });
    }),
  );
}
