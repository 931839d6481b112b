import { z } from 'zod';
import { describeError } from '../src/platform/log.ts';
import type { ErrorReporter } from '../src/ports/error-reporter.ts';

export const sentrySettings = z.object({ SENTRY_DSN: z.url() });

const flushTimeoutMs = 2000;

/** Copies an error without its message, which can quote an address, a code or a member's text. */
function redactError(error: unknown): Error {
  const { type, code, stack } = describeError(error);
  return Object.assign(new Error(code ?? type), { name: type, stack: [type, ...stack].join('\n    ') });
}

export async function createSentryReporter(settings: z.infer<typeof sentrySettings>): Promise<ErrorReporter> {
  const sentry = await import('@sentry/node');
  // The default integrations attach request bodies, headers, local variables and console output.
  sentry.initWithoutDefaultIntegrations({
    dsn: settings.SENTRY_DSN,
    includeServerName: false,
  });

  return {
    report: (error, during) => void sentry.captureException(redactError(error), { tags: { during } }),
    async flush() {
      await sentry.flush(flushTimeoutMs);
    },
  };
}
