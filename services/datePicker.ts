import type { ComponentType, ReactNode } from 'react';

import type { Day } from '@/rules/calendar';

export interface DatePickerProps {
  /** The control's accessible name. */
  label: string;
  value: Day | null;
  /** Where the calendar opens while there is no value. */
  suggestion: Day;
  latest?: Day;
  onChange: (day: Day) => void;
  /** The field as the app draws it. The picker makes it a control. */
  children: ReactNode;
}

export type DatePicker = ComponentType<DatePickerProps>;
