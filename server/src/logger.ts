import {pino, type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings.js';

export type {Logger};

/**
 * Keeps only an error's type, code, message and stack. Its other properties
 * can hold row values (pg's `detail`) or a request body.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Object)) {
    return {message: String(error)};
  }
  const {name, code, message, stack} = error as NodeJS.ErrnoException;
  return {type: name, code, message, stack};
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
