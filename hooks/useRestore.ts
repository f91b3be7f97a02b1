import type { RestoreItem, RestorePreview } from '@/actions/restore';
import { type Prompt, useConfirm } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import { vehicleName } from '@/rules/vehicle';
import type { Format } from '@/utils/format';

import { type FileState, useChosenFile } from './useChosenFile';
import { type Task, useTask } from './useTask';

interface Restore {
  state: FileState<RestorePreview>;
  /** The backup's vehicles that the garage lacks, or has in another form. */
  due: RestoreItem[];
  choose: () => void;
  commit: Task;
}

function replacePrompt({ record, local, readingsLost }: RestoreItem, format: Format): Prompt {
  const loss =
    readingsLost > 0
      ? `You would lose ${format.count(readingsLost, 'reading')} that the backup does not have.`
      : 'You would lose no readings.';
  return {
    icon: 'swap-horizontal',
    title: `Replace ${vehicleName(record.vehicle)}?`,
    message:
      local === 'unreadable'
        ? 'The copy on this device cannot be read. Any readings added since the backup would be lost.'
        : `Its details, lease, notes and photo would go back to the backup’s. ${loss}`,
    confirm: 'Replace',
    cancel: 'Keep mine',
    destructive: true,
  };
}

export function useRestore(onDone: () => void): Restore {
  const { actions } = useGarage();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();

  const { state, choose, reexamine } = useChosenFile(actions.pickBackup, actions.previewRestore);
  const due =
    state.status === 'read' ? state.contents.items.filter(({ local }) => local !== 'same') : [];

  const commit = useTask(async () => {
    const agreed: RestoreItem[] = [];
    for (const item of due) {
      if (item.local === 'missing' || (await confirm(replacePrompt(item, format))))
        agreed.push(item);
    }
    if (agreed.length === 0) return;

    const restored = await actions.restoreVehicles(agreed);
    if (toast.outcome(restored, `${format.count(agreed.length, 'vehicle')} restored`)) onDone();
    else reexamine(actions.previewRestore);
  });

  return { state, due, choose, commit };
}
