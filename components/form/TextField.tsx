import { type ReactNode, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/tokens';

import { HUGE_TEXT_MAX_SCALE, Text } from '../ui/Text';
import { Field, type Problem } from './Field';
import { Well } from './Well';

const VARIANTS = {
  line: { className: 'min-h-[54px] text-[16px] font-bold' },
  figure: {
    className: 'min-h-20 text-[36px] font-black italic',
    maxFontSizeMultiplier: HUGE_TEXT_MAX_SCALE,
  },
  paragraph: {
    className: 'min-h-28 py-4 text-[16px] font-medium',
    multiline: true,
    textAlignVertical: 'top',
  },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps extends TextInputProps {
  name: string;
  label: string;
  variant?: keyof typeof VARIANTS;
  optional?: boolean;
  suffix?: string;
  hint?: string;
  /** Shows a counter. Text past the limit is kept, for the user to shorten. */
  limit?: number;
  /** An objection from outside the form's own rules. */
  problem?: Problem;
}

export function TextField({
  name,
  label,
  variant = 'line',
  optional = false,
  suffix,
  hint,
  limit,
  problem,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const shown = fieldState.error ?? problem;

  return (
    <Field
      ref={ref}
      input={input}
      label={optional ? `${label} (optional)` : label}
      counter={limit ? `${value.length}/${limit}` : undefined}
      hint={hint}
      problem={shown}
    >
      <Well focused={focused} invalid={Boolean(shown)}>
        <TextInput
          ref={input}
          aria-label={label}
          accessibilityHint={shown?.message ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoComplete="off"
          autoCorrect={variant === 'paragraph'}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          {...VARIANTS[variant]}
          {...inputProps}
          className={`min-w-0 flex-1 text-ink outline-none ${VARIANTS[variant].className}`}
        />
        {suffix ? (
          <Text variant="strong" color="muted">
            {suffix}
          </Text>
        ) : null}
      </Well>
    </Field>
  );
}
