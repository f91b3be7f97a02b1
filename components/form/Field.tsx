import { type ReactNode, type Ref, type RefObject, use, useImperativeHandle, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { Announced } from '../ui/Announced';
import { Icon } from '../ui/Icon';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';
import { TextButton, type TextButtonProps } from '../ui/TextButton';
import { Reveal } from './reveal';

export interface Problem {
  message?: string;
  action?: TextButtonProps;
}

interface FieldProps {
  /** The form calls `focus` on the first field with an error. */
  ref: Ref<{ focus: () => void }>;
  input?: RefObject<TextInput | null>;
  label: string;
  counter?: string;
  hint?: string;
  problem?: Problem;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  ref,
  input,
  label,
  counter,
  hint,
  problem,
  children,
}: FieldProps): ReactNode {
  const reveal = use(Reveal);
  const box = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    // A frame later, the error is laid out and a fold that hid this field is open.
    focus: () =>
      requestAnimationFrame(() => {
        input?.current?.focus();
        if (box.current) reveal?.(box.current);
      }),
  }));

  return (
    <View ref={box} collapsable={false} className="gap-2">
      <Spread>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {counter && (
          <Text variant="label" color="muted">
            {counter}
          </Text>
        )}
      </Spread>
      {children}
      {problem?.message ? (
        <View>
          <Announced text={problem.message} className="flex-row items-start gap-1.5">
            <Icon name="alert-circle" color="over" />
            <Text color="over" className="flex-1">
              {problem.message}
            </Text>
          </Announced>
          {problem.action && <TextButton {...problem.action} />}
        </View>
      ) : (
        hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
