import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';

import { colors } from '@/constants/tokens';
import { localDay, localTime } from '@/rules/calendar';
import type { DatePickerProps } from '@/services/datePicker';
import { formatDay } from '@/utils/dates';

/** Android's dialog, or a calendar that unfolds under the field on iOS. */
export function DeviceDatePicker({
  label,
  value,
  suggestion,
  latest,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  const [unfolded, setUnfolded] = useState(false);

  const picker = {
    mode: 'date' as const,
    value: localTime(value ?? suggestion),
    maximumDate: latest ? endOfDay(localTime(latest)) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(localDay(date)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The calendar opens with a day already marked, and tapping that day reports nothing.
    if (!value) onChange(suggestion);
    setUnfolded(!unfolded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? formatDay(value) : 'Not set'}
        aria-expanded={Platform.OS === 'ios' ? unfolded : undefined}
        onPress={open}
        className="active:opacity-70"
      >
        {children}
      </Pressable>
      {unfolded && (
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
        />
      )}
    </>
  );
}
