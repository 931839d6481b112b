import type { ErrorEvent } from '@sentry/react-native';

/** Keeps each exception's type and stack. Messages and extra data are dropped, because they can quote what a member typed. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: exception.type }));
  return { ...event, exception: { values }, message: undefined, extra: undefined, request: undefined };
}
