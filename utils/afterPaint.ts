/** Resolves once the screen has been drawn, so that "working" shows before long work blocks it. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
