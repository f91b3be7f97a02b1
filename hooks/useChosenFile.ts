import { useEffect, useEffectEvent, useState } from 'react';

import type { IncomingFile } from '@/actions/files';
import { type PlainRefusal, REFUSALS } from '@/constants/words';
import type { Outcome } from '@/rules/outcome';
import { afterPaint } from '@/utils/afterPaint';
import { haptics } from '@/utils/haptics';

export type FileState<Contents> =
  | { status: 'none' }
  | { status: 'working'; name: string }
  | { status: 'refused'; cause: string }
  | { status: 'read'; file: IncomingFile; contents: Contents };

type Examine<Contents> = (file: IncomingFile) => Promise<Outcome<Contents, PlainRefusal>>;

interface ChosenFile<Contents> {
  state: FileState<Contents>;
  choose: () => void;
  /** Examines the same file in another way. */
  reexamine: (examine: Examine<Contents>) => void;
}

/** Opens the picker with the screen, and follows a file from being chosen to being understood. */
export function useChosenFile<Contents>(
  pick: () => Promise<Outcome<IncomingFile | null, PlainRefusal>>,
  examineNew: Examine<Contents>,
): ChosenFile<Contents> {
  const [state, setState] = useState<FileState<Contents>>({ status: 'none' });

  function refuse({ kind }: PlainRefusal): void {
    haptics.error();
    setState({ status: 'refused', cause: REFUSALS[kind] });
  }

  async function read(file: IncomingFile, examine: Examine<Contents>): Promise<void> {
    setState({ status: 'working', name: file.name });
    await afterPaint();
    const examined = await examine(file);
    if (examined.ok) setState({ status: 'read', file, contents: examined.value });
    else refuse(examined.refusal);
  }

  function choose(): void {
    void pick().then((picked) => {
      if (!picked.ok) refuse(picked.refusal);
      else if (picked.value) void read(picked.value, examineNew);
    });
  }

  const onOpen = useEffectEvent(choose);
  useEffect(() => onOpen(), []);

  return {
    state,
    choose,
    reexamine: (examine) => state.status === 'read' && read(state.file, examine),
  };
}
