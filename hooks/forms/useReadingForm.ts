import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import * as v from 'valibot';

import { type Prompt, useConfirm } from '@/context/DialogContext';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import type { Day } from '@/rules/calendar';
import type { Jump } from '@/rules/jump';
import { MAX_NOTE_LENGTH } from '@/rules/limits';
import { tidyNote } from '@/rules/note';
import type { Reading, ReadingEntry, Unit, VehicleRecord } from '@/rules/records';
import type { TimelineRefusal } from '@/rules/timeline';
import { formatDay } from '@/utils/dates';
import type { Format } from '@/utils/format';
import { haptics } from '@/utils/haptics';

import { useDeleteReading } from '../useDeleteReading';
import { type Task, useTask } from '../useTask';
import { useWording } from '../useWording';
import { day, distance, field, required, text } from './fields';
import { useFormExit } from './useFormExit';
import { validateForm } from './validateForm';

type ReadingValues = Record<keyof ReadingEntry, string>;

interface ReadingForm {
  form: UseFormReturn<ReadingValues, unknown, ReadingEntry>;
  isEditing: boolean;
  /** Why the timeline refused what is in the form now. */
  conflict: TimelineRefusal | null;
  save: Task;
  remove: () => void;
}

interface ReadingFormOptions {
  readingId?: string;
  /** For a new reading; today by default. */
  date?: Day;
  onDone: () => void;
}

function createReadingSchema(format: Format): v.GenericSchema<ReadingValues, ReadingEntry> {
  return v.object({
    date: field(day('Choose a date')),
    odometer: field(required('Enter the odometer reading', distance(format))),
    note: v.pipe(field(text(MAX_NOTE_LENGTH)), v.transform(tidyNote)),
  });
}

function jumpPrompt({ from, rise, days }: Jump, unit: Unit, format: Format): Prompt {
  return {
    icon: 'speedometer',
    title: `Is ${format.distance(from.odometer + rise, unit)} right?`,
    message: `That is ${format.distance(rise, unit)} in ${format.count(days, 'day')}, up from ${format.distance(from.odometer, unit)} on ${formatDay(from.date)}. Check for an extra digit.`,
    confirm: 'Yes, save it',
    cancel: 'Correct it',
  };
}

export function useReadingForm(
  record: VehicleRecord,
  { readingId, date, onDone }: ReadingFormOptions,
): ReadingForm {
  const { vehicle, readings } = record;
  const { actions } = useGarage();
  const words = useWording();
  const confirm = useConfirm();
  const toast = useToast();
  const deleteReading = useDeleteReading(vehicle);

  const [original] = useState(() => readings.find(({ id }) => id === readingId));
  const [id] = useState(() => readingId ?? randomUUID());
  const [refused, setRefused] = useState<{ conflict: TimelineRefusal; by: Reading[] } | null>(null);

  const form = useForm<ReadingValues, unknown, ReadingEntry>({
    resolver: (values) => validateForm(createReadingSchema(words), values),
    defaultValues: {
      odometer: String(original?.odometer ?? ''),
      date: original?.date ?? date ?? words.today,
      note: original?.note ?? '',
    },
  });
  const exit = useFormExit(useFormState(form).isDirty);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => setRefused(null) }),
    [form],
  );

  async function store(entry: ReadingEntry): Promise<void> {
    const request = { vehicleId: vehicle.id, readingId: id, entry };
    let saved = await actions.saveReading({ ...request, jumpConfirmed: false });
    if (!saved.ok && saved.refusal.kind === 'implausible-jump') {
      const agreed = await confirm(jumpPrompt(saved.refusal.jump, vehicle.unit, words));
      if (agreed) saved = await actions.saveReading({ ...request, jumpConfirmed: true });
    }

    if (saved.ok) {
      toast.outcome(saved, 'Reading saved');
      exit(onDone);
    } else if (saved.refusal.kind === 'implausible-jump') {
      form.setFocus('odometer');
    } else if (saved.refusal.kind === 'timeline') {
      const { conflict } = saved.refusal;
      haptics.error();
      setRefused({ conflict, by: readings });
      form.setFocus(conflict.kind === 'future-date' ? 'date' : 'odometer');
    } else {
      toast.refusal(saved.refusal);
    }
  }

  const save = useTask(() => form.handleSubmit(store, haptics.error)());
  return {
    form,
    isEditing: original !== undefined,
    // A conflict is over once the user has gone and changed the other reading.
    conflict: refused?.by === readings ? refused.conflict : null,
    save,
    remove: async () => original && (await deleteReading(original)) && exit(onDone),
  };
}
