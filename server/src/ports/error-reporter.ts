export interface ErrorReporter {
  /** `during` names the route or job, never its input. */
  report(error: unknown, during: string): void;
}
