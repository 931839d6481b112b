import { type Logger, pino } from 'pino';
import type { Settings } from '../settings.ts';

interface ErrorDescription {
  type: string;
  code: string | undefined;
  stack: string[];
}

/** Keeps an error's type, code and stack frames. Its message is dropped, because drivers and providers quote members' data in it. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error, code: undefined, stack: [] };

  const { name, message, stack = '', code } = error as Error & { code?: string | number };
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: name, code: code?.toString(), stack: frames.map((frame) => frame.trim()) };
}

export function createLog(settings: Pick<Settings, 'LOG_LEVEL'>): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
}
