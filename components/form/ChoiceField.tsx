import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Segmented, type SegmentedProps } from '../ui/Segmented';
import { Field } from './Field';

interface ChoiceFieldProps extends Pick<SegmentedProps<string>, 'label' | 'options'> {
  name: string;
  hint?: string;
}

export function ChoiceField({ name, label, options, hint }: ChoiceFieldProps): ReactNode {
  const { ref, value, onChange } = useController<Record<string, string>>({ name }).field;
  return (
    <Field ref={ref} label={label} hint={hint}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
