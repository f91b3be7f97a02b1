import { useRef, useState } from 'react';

export interface Task {
  busy: boolean;
  run: () => void;
}

/** Work that a button starts. A second tap while it runs does nothing. */
export function useTask(work: () => Promise<unknown>): Task {
  const [busy, setBusy] = useState(false);
  // Two taps can arrive before the first one's state is rendered.
  const running = useRef(false);

  function run(): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void work().finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return { busy, run };
}
