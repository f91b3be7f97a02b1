import type { VehicleEntry } from '@/actions/vehicles';
import { UNIT_WORDS } from '@/constants/words';
import type { Prompt } from '@/context/DialogContext';
import type { VehicleRecord } from '@/rules/records';
import type { Format } from '@/utils/format';

/** What the user must agree to before this edit of a vehicle is saved. */
export function promptsBeforeSaving(
  { vehicle, lease, readings }: VehicleRecord,
  { details: { unit }, terms }: VehicleEntry,
  format: Format,
): Prompt[] {
  const prompts: Prompt[] = [];
  const last = readings.at(-1);

  if (last && unit !== vehicle.unit) {
    prompts.push({
      icon: 'swap-horizontal',
      title: `Relabel as ${UNIT_WORDS[unit].many}?`,
      message: `Numbers are not converted. Your last reading of ${format.number(last.odometer)} will read ${format.distance(last.odometer, unit)}.`,
      confirm: 'Relabel',
    });
  }
  if (lease && !terms) {
    prompts.push({
      icon: 'document-text',
      title: 'Remove the lease contract?',
      message: 'Its dates, cap, price and reminders will be deleted. Your readings stay.',
      confirm: 'Remove contract',
      destructive: true,
    });
  }
  return prompts;
}
