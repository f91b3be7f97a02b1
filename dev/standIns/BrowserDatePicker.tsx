import { type ReactNode, useState } from 'react';

import { colors, radii } from '@/constants/tokens';
import { isDay } from '@/rules/calendar';
import type { DatePickerProps } from '@/services/datePicker';

/** The browser's own date input, laid over the app's field and visible only while it has focus. */
export function BrowserDatePicker({
  label,
  value,
  latest,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  // A year that is half typed is no date yet, but must stay in the input.
  const [typing, setTyping] = useState<string | null>(null);

  return (
    <div style={{ position: 'relative' }}>
      <div aria-hidden>{children}</div>
      <input
        type="date"
        aria-label={label}
        max={latest}
        value={typing ?? value ?? ''}
        onFocus={({ target }) => setTyping(target.value)}
        onBlur={() => setTyping(null)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          setTyping(target.value);
          onChange(isDay(target.value) ? target.value : '');
        }}
        style={{
          position: 'absolute',
          inset: 1,
          width: 'calc(100% - 2px)',
          padding: '0 16px',
          borderRadius: radii.control,
          background: colors.well,
          color: colors.ink,
          outlineColor: colors.accent,
          fontWeight: 700,
          opacity: typing === null ? 0 : 1,
        }}
      />
    </div>
  );
}
