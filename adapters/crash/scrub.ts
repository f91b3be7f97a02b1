import type { FailureCode } from '@/services/crashReporter';

/** `at save (address at /any/folder/index.bundle:1:2345)`: function, file name and position. */
const FRAME = /^\s+at (?:([\w$.<>? ]+) \()?(?:.*[/ ])?([\w.-]+)(?:\?\S*)?(:\d+:\d+)\)?$/;

/**
 * An error that is safe to send: a fixed code and the stack frames. A message could hold a plate,
 * a reading, a note or a path, so none of it survives.
 */
export function scrub(error: unknown, code: FailureCode): Error {
  const { stack = '', message = '' } = error instanceof Error ? error : {};
  const messageLines = new Set(message.split('\n'));

  const frames = stack.split('\n').flatMap((line) => {
    const [, name = 'anonymous', file, position] = FRAME.exec(line) ?? [];
    return file && !messageLines.has(line) ? [`    at ${name} (${file}${position})`] : [];
  });
  return Object.assign(new Error(code), { stack: [`Error: ${code}`, ...frames].join('\n') });
}
