import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Omits the message and other properties, in which libraries quote queries and users' values. */
export function serializeError(error: unknown) {
  const { name, code, message = '', stack = '' }: Partial<NodeJS.ErrnoException> = Object(error);
  const stackFrames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  return { name, code, stackFrames };
}

/** Log an error under the key `err`, with a message: without one, pino logs the error's own. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
