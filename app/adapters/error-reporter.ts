import { captureException, init } from '@sentry/react-native';
import type { ErrorReporter } from '../src/ports/error-reporter';
import { redactEvent } from './redact-event';

export function createErrorReporter(sentryDsn: string | undefined): ErrorReporter {
  if (!sentryDsn) return { report: console.error };

  // Breadcrumbs record request URLs, console output and the labels of tapped controls.
  init({ dsn: sentryDsn, maxBreadcrumbs: 0, beforeSend: redactEvent });
  return { report: (error) => void captureException(error) };
}
