import { type Logger, pino } from 'pino';
import type { Settings } from '../settings.ts';

interface LoggedError {
  type: string;
  code: unknown;
  stack: string[];
}

/** Drivers and providers quote members' data in their messages, so only the kind and the place are kept. */
function describeError(error: Error & { code?: unknown }): LoggedError {
  const frames = error.stack?.split('\n').filter((frame) => frame.startsWith('    at ')) ?? [];
  return { type: error.name, code: error.code, stack: frames.map((frame) => frame.trim()) };
}

export function createLog(settings: Pick<Settings, 'LOG_LEVEL'>): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
}
