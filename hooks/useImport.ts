import { useState } from 'react';

import type { ImportChoices, ImportStep } from '@/actions/csv';
import { useFormat } from '@/context/FormatContext';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import type { VehicleRecord } from '@/rules/records';

import { type FileState, useChosenFile } from './useChosenFile';
import { type Task, useTask } from './useTask';

interface Import {
  state: FileState<ImportStep>;
  choose: () => void;
  decide: (choices: ImportChoices) => void;
  commit: Task;
}

export function useImport(record: VehicleRecord, onDone: () => void): Import {
  const { actions } = useGarage();
  const format = useFormat();
  const toast = useToast();
  const [choices, setChoices] = useState<ImportChoices>({});

  const { state, choose, reexamine } = useChosenFile(actions.pickLog, (file) => {
    setChoices({});
    return actions.previewImport(record, file, {});
  });

  const commit = useTask(async () => {
    if (state.status !== 'read' || state.contents.kind !== 'preview') return;
    const imported = await actions.importReadings(record.vehicle.id, state.contents);
    const count = format.count(state.contents.readings.length, 'reading');
    if (toast.outcome(imported, `${count} imported`)) onDone();
  });

  function decide(more: ImportChoices): void {
    const all = { ...choices, ...more };
    setChoices(all);
    reexamine((file) => actions.previewImport(record, file, all));
  }

  return { state, choose, decide, commit };
}
