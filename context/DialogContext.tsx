import { createContext, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { IconName } from '@/constants/icons';
import { haptics } from '@/utils/haptics';

import { useProvided } from './useProvided';

export interface Prompt {
  icon: IconName;
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

/** Resolves to whether the user agreed. */
type Confirm = (prompt: Prompt) => Promise<boolean>;
type Answer = (agreed: boolean) => void;

const DialogContext = createContext<Confirm | null>(null);

interface DialogProviderProps {
  render: (prompt: Prompt, answer: Answer) => ReactNode;
  children: ReactNode;
}

export function DialogProvider({ render, children }: DialogProviderProps): ReactNode {
  const [open, setOpen] = useState<{ prompt: Prompt; resolve: Answer } | null>(null);

  const confirm: Confirm = (prompt) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      haptics.warning();
      setOpen({ prompt, resolve });
    });

  const answer: Answer = (agreed) => {
    setOpen(null);
    open?.resolve(agreed);
  };

  return (
    <DialogContext value={confirm}>
      {children}
      {open && render(open.prompt, answer)}
    </DialogContext>
  );
}

export function useConfirm(): Confirm {
  return useProvided(DialogContext, 'DialogProvider');
}
