import { createContext, type ReactNode, useEffect, useState } from 'react';

import { type PlainRefusal, REFUSALS } from '@/constants/words';
import type { Outcome } from '@/rules/outcome';
import { haptics } from '@/utils/haptics';

import { useProvided } from './useProvided';

const SHOWN_FOR_MS = 4000;

interface ToastMessage {
  tone: 'success' | 'error';
  text: string;
}

interface Toaster {
  refusal(refusal: PlainRefusal): void;
  /** Shows the refusal, or else `success` if there is one, and tells which it was. */
  outcome(outcome: Outcome<unknown, PlainRefusal>, success?: string): boolean;
}

const ToastContext = createContext<Toaster | null>(null);

interface ToastProviderProps {
  /** `serial` differs for each toast, so that a repeated one is shown and announced again. */
  render: (message: ToastMessage, serial: number) => ReactNode;
  children: ReactNode;
}

export function ToastProvider({ render, children }: ToastProviderProps): ReactNode {
  const [shown, setShown] = useState<{ message: ToastMessage; serial: number } | null>(null);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  function show(message: ToastMessage): void {
    haptics[message.tone]();
    setShown((last) => ({ message, serial: (last?.serial ?? 0) + 1 }));
  }

  const refusal: Toaster['refusal'] = ({ kind }) => show({ tone: 'error', text: REFUSALS[kind] });
  const toaster: Toaster = {
    refusal,
    outcome(outcome, success) {
      if (!outcome.ok) refusal(outcome.refusal);
      else if (success) show({ tone: 'success', text: success });
      return outcome.ok;
    },
  };

  return (
    <ToastContext value={toaster}>
      {children}
      {shown && render(shown.message, shown.serial)}
    </ToastContext>
  );
}

export function useToast(): Toaster {
  return useProvided(ToastContext, 'ToastProvider');
}
