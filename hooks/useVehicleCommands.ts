import { useConfirm } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import type { VehicleRecord } from '@/rules/records';
import { vehicleName } from '@/rules/vehicle';

/** Each resolves to whether it was done. */
interface VehicleCommands {
  archive(record: VehicleRecord): Promise<boolean>;
  bringBack(record: VehicleRecord): Promise<boolean>;
  remove(record: VehicleRecord): Promise<boolean>;
  removeUnreadable(id: string): Promise<boolean>;
}

export function useVehicleCommands(): VehicleCommands {
  const { actions } = useGarage();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();

  async function remove(id: string, title: string, message: string): Promise<boolean> {
    const agreed = await confirm({
      icon: 'trash',
      title,
      message,
      confirm: 'Delete',
      destructive: true,
    });
    return agreed && toast.outcome(await actions.deleteVehicle(id), 'Vehicle deleted');
  }

  return {
    async archive({ vehicle }) {
      const agreed = await confirm({
        icon: 'archive',
        title: `Archive ${vehicleName(vehicle)}?`,
        message:
          'It leaves your list and its reminders stop. Its history stays, and you can bring it back.',
        confirm: 'Archive',
      });
      return (
        agreed && toast.outcome(await actions.setArchived(vehicle.id, true), 'Vehicle archived')
      );
    },

    bringBack: async ({ vehicle }) =>
      toast.outcome(await actions.setArchived(vehicle.id, false), 'Back in your garage'),

    remove: ({ vehicle, readings }) =>
      remove(
        vehicle.id,
        `Delete ${vehicleName(vehicle)}?`,
        readings.length > 0
          ? `Its ${format.count(readings.length, 'reading')} will be deleted too. This cannot be undone.`
          : 'It has no readings. This cannot be undone.',
      ),

    removeUnreadable: (id) =>
      remove(
        id,
        'Delete the unreadable vehicle?',
        'Its data and all its readings will be deleted. This cannot be undone.',
      ),
  };
}
