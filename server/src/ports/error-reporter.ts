export interface ErrorReporter {
  /** `during` names the route or job, never its input. */
  report(error: unknown, during: string): void;
  /** Waits for queued reports to be sent, before the process exits. */
  flush?(): Promise<void>;
}
