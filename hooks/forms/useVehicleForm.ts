import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';

import type { VehicleEntry } from '@/actions/vehicles';
import { useConfirm } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import type { VehicleRecord } from '@/rules/records';
import { findRecord } from '@/rules/vehicle';
import { formatDay } from '@/utils/dates';
import { haptics } from '@/utils/haptics';

import { useDeviceCurrency } from '../useDeviceCurrency';
import { type Task, useTask } from '../useTask';
import { useVehicleCommands } from '../useVehicleCommands';
import { useFormExit } from './useFormExit';
import { type PhotoChooser, usePhotoChoice } from './usePhotoChoice';
import { validateForm } from './validateForm';
import { promptsBeforeSaving } from './vehiclePrompts';
import { createVehicleSchema } from './vehicleSchema';
import { toVehicleValues, type VehicleValues } from './vehicleValues';

interface VehicleForm {
  form: UseFormReturn<VehicleValues, unknown, VehicleEntry>;
  /** The vehicle as it was when the form opened. A new one has none. */
  original: VehicleRecord | undefined;
  photo: PhotoChooser;
  save: Task;
  archive: () => void;
  remove: () => void;
}

interface VehicleFormOptions {
  vehicleId?: string;
  onSaved: (vehicleId: string) => void;
  /** The vehicle was deleted or archived. */
  onGone: () => void;
}

export function useVehicleForm({ vehicleId, onSaved, onGone }: VehicleFormOptions): VehicleForm {
  const { records, settings, actions } = useGarage();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const commands = useVehicleCommands();
  const currency = useDeviceCurrency();

  const [id] = useState(() => vehicleId ?? randomUUID());
  const [original] = useState(() => findRecord(records, id));
  const [draft] = useState(settings.vehicleDraft?.vehicleId === id ? settings.vehicleDraft : null);
  const [defaultValues] = useState(() =>
    toVehicleValues(original, { unit: settings.unit, currency }, format),
  );

  const form = useForm<VehicleValues, unknown, VehicleEntry>({
    resolver: (values) => validateForm(createVehicleSchema(values, format), values),
    defaultValues,
  });
  const photo = usePhotoChoice(() => ({ vehicleId: id, values: form.getValues() }), draft !== null);
  const exit = useFormExit(useFormState(form).isDirty || photo.choice.kind !== 'unchanged');

  useEffect(() => {
    if (draft) form.reset({ ...defaultValues, ...draft.values }, { keepDefaultValues: true });
  }, [defaultValues, draft, form]);

  async function store(entry: VehicleEntry): Promise<void> {
    const prompts = original ? promptsBeforeSaving(original, entry, format) : [];
    for (const prompt of prompts) if (!(await confirm(prompt))) return;

    const saved = await actions.saveVehicle({ id, ...entry, photo: photo.choice });
    if (saved.ok) {
      toast.outcome(saved, 'Vehicle saved');
      exit(() => onSaved(id));
    } else if (saved.refusal.kind === 'start-above-reading') {
      const { odometer, date } = saved.refusal.reading;
      const message = `This is more than your reading of ${format.distance(odometer, entry.details.unit)} on ${formatDay(date)}. Enter what the odometer showed on the contract’s first day`;
      haptics.error();
      form.setError('startOdometer', { message }, { shouldFocus: true });
    } else {
      toast.refusal(saved.refusal);
    }
  }

  const save = useTask(() => form.handleSubmit(store, haptics.error)());
  return {
    form,
    original,
    photo,
    save: { ...save, busy: save.busy || photo.busy },
    // Edits that are not saved still get their question on the way out.
    archive: async () => original && (await commands.archive(original)) && onGone(),
    remove: async () => original && (await commands.remove(original)) && exit(onGone),
  };
}
