import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** A failed query's own message holds its parameters, which may be personal or secret. */
export function underlyingError(error: Error): NodeJS.ErrnoException {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  const err = (error: Error): object => {
    const { name, code, stack } = underlyingError(error);
    return { name, code, stack };
  };
  return pino({ level, serializers: { err } }, destination);
}
