import { useConfirm } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import type { Reading, Vehicle } from '@/rules/records';
import { formatDay } from '@/utils/dates';

/** Asks first, and resolves to whether the reading is gone. */
export function useDeleteReading({ id, unit }: Vehicle): (reading: Reading) => Promise<boolean> {
  const { actions } = useGarage();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();

  return async (reading) => {
    const agreed = await confirm({
      icon: 'trash',
      title: 'Delete this reading?',
      message: `${format.distance(reading.odometer, unit)} on ${formatDay(reading.date)} will be removed for good.`,
      confirm: 'Delete',
      destructive: true,
    });
    return agreed && toast.outcome(await actions.deleteReading(id, reading.id), 'Reading deleted');
  };
}
