/** What failed. A report carries this in place of the error's message. */
export type FailureCode =
  | 'crash'
  | 'unhandled-rejection'
  | 'render-failed'
  | 'read-failed'
  | 'write-failed'
  | 'safety-copy-failed'
  | 'reminders-failed'
  | 'photo-failed'
  | 'file-failed'
  | 'unexpected';

export interface CrashReporter {
  /** Sends the code (`unexpected` by default) and the stack frames, nothing else. Never throws. */
  record(error: unknown, code?: FailureCode): void;
  /** Called with the user's choice once the settings are read, and whenever it changes. */
  setEnabled(enabled: boolean): void;
}
