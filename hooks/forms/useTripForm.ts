import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useFormat } from '@/context/FormatContext';
import type { Outcome } from '@/rules/outcome';

import { distance, optional } from './fields';

interface TripForm {
  form: UseFormReturn<{ trip: string }>;
  /** Null while the field is empty. */
  trip: Outcome<number | null, string>;
}

/** One field that is read as it is typed, and never saved. */
export function useTripForm(): TripForm {
  const format = useFormat();
  const form = useForm({ defaultValues: { trip: '' } });
  const typed = useWatch({ control: form.control, name: 'trip' });
  return { form, trip: optional(distance(format))(typed.trim()) };
}
