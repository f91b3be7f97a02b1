import { type Outcome, refuse } from '@/rules/outcome';
import type { Services } from '@/services';
import type { FailureCode } from '@/services/crashReporter';
import type { StorageRefusal } from '@/services/repos';

export type WriteRefusal = StorageRefusal | { kind: 'write-failed' };

export type Attempted<Value, Refusal = never> = Promise<Outcome<Value, Refusal | WriteRefusal>>;

/** Turns a failure into a refusal for the user and a report for the crash reporter. */
export async function attempt<Result, Code extends FailureCode>(
  { crashReporter }: Services,
  code: Code,
  task: () => Promise<Result>,
): Promise<Result | Outcome<never, { kind: Code }>> {
  try {
    return await task();
  } catch (error) {
    crashReporter.record(error, code);
    return refuse({ kind: code });
  }
}
