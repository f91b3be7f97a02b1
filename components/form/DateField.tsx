import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useDatePicker } from '@/hooks/useDatePicker';
import type { Day } from '@/rules/calendar';
import { formatDay } from '@/utils/dates';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Field, type Problem } from './Field';
import { Well } from './Well';

interface DateFieldProps {
  name: string;
  label: string;
  suggestion: Day;
  latest?: Day;
  /** Fields whose errors depend on this one. */
  affects?: string[];
  problem?: Problem;
}

export function DateField({ name, label, affects, problem, ...limits }: DateFieldProps): ReactNode {
  const { DatePicker } = useDatePicker();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name, rules: { deps: affects } });
  const shown = fieldState.error ?? problem;

  return (
    <Field ref={ref} label={label} problem={shown}>
      <DatePicker label={label} value={value || null} onChange={onChange} {...limits}>
        <Well invalid={Boolean(shown)}>
          <Icon name="calendar-outline" color="muted" />
          <Text variant="strong" color={value ? 'ink' : 'muted'} className="flex-1">
            {value ? formatDay(value) : 'Choose a date'}
          </Text>
        </Well>
      </DatePicker>
    </Field>
  );
}
