import pino, { type DestinationStream, type Level, type Logger } from 'pino';

const STACK_FRAME_PATTERN = /^\s+at /;

/** Omits the message and custom properties: those of PostgreSQL and SMTP errors quote values and addresses. */
function serializeError(error: Error & { code?: string; constraint?: string }): object {
  const stackFrames = error.stack?.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
  return { type: error.constructor.name, code: error.code, constraint: error.constraint, stack: stackFrames };
}

/** Creates a JSON logger. Log an error under the `err` key, with a fixed message, to keep personal data out. */
export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
